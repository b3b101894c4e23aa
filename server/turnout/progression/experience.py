"""XP and level formulas."""

import math

ATTENDANCE_XP = 50
XP_PER_PLACEMENT = 10
LEVEL_XP_FACTOR = 100


def calculate_xp(placement: int, player_count: int) -> int:
    return ATTENDANCE_XP + max(0, player_count - placement + 1) * XP_PER_PLACEMENT


def calculate_level(xp: int) -> int:
    return math.isqrt(xp // LEVEL_XP_FACTOR) + 1


def calculate_level_start_xp(level: int) -> int:
    """Return the smallest XP total whose level is `level`."""
    return LEVEL_XP_FACTOR * (level - 1) ** 2
