"""Reads whole numbers and placements as people and spreadsheets write them."""

import re

NUMBER = re.compile(r"\d{1,4}(?:[.,]\d{1,2})?(?:e\+0?\d)?", re.IGNORECASE)
ORDINAL_AFFIX = re.compile(r"^# ?| ?(?:st|nd|rd|th|[.)º°])$", re.IGNORECASE)
# Matches the start of "3) Ada" and "T3;Ada", but not of a date or a time.
LEADING_PLACEMENT = re.compile(r"\s*[#=t]?(\d{1,4})(?![-/.:]?\d)", re.IGNORECASE)


def parse_integer(text: str) -> int | None:
    """Read a whole number in any of a spreadsheet's formats: "3", "3,00" or "3.0E+00"."""
    if not NUMBER.fullmatch(text):
        return None
    number = float(text.replace(",", "."))
    return int(number) if number.is_integer() else None


def parse_placement(text: str) -> int | None:
    return parse_integer(ORDINAL_AFFIX.sub("", text))


def parse_leading_placement(text: str) -> int | None:
    match = LEADING_PLACEMENT.match(text)
    return int(match[1]) if match else None
