"""Enumerations shared by the round tables, their API schemas and the pure pairing rules."""

import enum


class PairingSystem(enum.StrEnum):
    SWISS = "swiss"
    PODS = "pods"


class ScoringPreset(enum.StrEnum):
    BEST_OF_THREE = "best_of_three"
    SINGLE_GAME = "single_game"
    VICTORY_POINTS = "victory_points"


class Tiebreaker(enum.StrEnum):
    """Each value is the name of a field of a round standings item."""

    OPPONENT_MATCH_WIN_RATE = "opponentMatchWinRate"
    OPPONENT_OPPONENT_MATCH_WIN_RATE = "opponentOpponentMatchWinRate"
    GAME_WIN_RATE = "gameWinRate"
    OPPONENT_GAME_WIN_RATE = "opponentGameWinRate"
    VICTORY_POINTS = "victoryPoints"
    VICTORY_POINT_SHARE = "victoryPointShare"


class RoundStage(enum.StrEnum):
    REGULAR = "regular"
    TOP_CUT = "top_cut"


class MatchStatus(enum.StrEnum):
    PENDING = "pending"
    REPORTED = "reported"
    DISPUTED = "disputed"
    # Entered by an organizer, or a bye. Players cannot change it.
    CONFIRMED = "confirmed"
