"""Reads whole numbers and placements as people and spreadsheets write them."""

import re

NUMBER = re.compile(r"\d{1,4}(?:[.,]\d{1,2})?(?:e\+0?\d)?", re.IGNORECASE)
ORDINAL_AFFIX = re.compile(r"^# ?| ?(?:st|nd|rd|th|[.)º°])$", re.IGNORECASE)
# Matches the start of "3) Ada", "T3;Ada" and "3-4 Ada", but not of a date, a time or "1 of 2".
LEADING_PLACEMENT = re.compile(r"[\s#=t*-]*(\d{1,4})(?:-\d+)?(?![-/.:]?\d| of \d)", re.IGNORECASE)
# The space keeps "🥇1" from becoming 11.
MEDALS = str.maketrans({"🥇": "1 ", "🥈": "2 ", "🥉": "3 "})


def parse_integer(text: str) -> int | None:
    """Read a whole number in any of a spreadsheet's formats: "3", "3,00" or "3.0E+00"."""
    if not NUMBER.fullmatch(text):
        return None
    number = float(text.replace(",", "."))
    return int(number) if number.is_integer() else None


def parse_placement(text: str) -> int | None:
    return parse_integer(ORDINAL_AFFIX.sub("", text.translate(MEDALS).strip()))


def parse_leading_placement(text: str) -> int | None:
    match = LEADING_PLACEMENT.match(text.translate(MEDALS))
    return int(match[1]) if match else None
