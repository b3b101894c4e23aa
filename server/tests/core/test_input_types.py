from datetime import UTC, datetime

import pytest
from pydantic import TypeAdapter, ValidationError

from turnout.schemas.common import Instant, MultilineText, Position, SingleLineText


def test_instant_is_converted_to_utc():
    instant = TypeAdapter(Instant).validate_python("2027-03-12T19:00:00-05:00")

    assert (instant, instant.tzinfo) == (datetime(2027, 3, 13, tzinfo=UTC), UTC)


@pytest.mark.parametrize(
    "value",
    [
        "2027-03-12T19:00:00",
        "2027-03-12",
        "9999-12-31T23:59:59-12:00",
        "0001-01-01T00:00:00+12:00",
        "1800000000",
        1_800_000_000,
        None,
    ],
)
def test_instant_needs_iso_format_offset_and_plausible_year(value):
    with pytest.raises(ValidationError):
        TypeAdapter(Instant).validate_python(value)


@pytest.mark.parametrize("lat", [float("nan"), "inf", 90.01, 1e308, True])
def test_latitude_must_be_finite_number_in_range(lat):
    with pytest.raises(ValidationError):
        Position(lat=lat, lng=0)


@pytest.mark.parametrize("text", ["a\x00b", "a\ud83db", "a\x1bb"])
def test_text_rejects_control_characters_and_surrogates(text):
    with pytest.raises(ValidationError):
        TypeAdapter(MultilineText).validate_python(text)


def test_only_multiline_text_accepts_line_breaks():
    assert TypeAdapter(MultilineText).validate_python(" a\nb ") == "a\nb"
    with pytest.raises(ValidationError):
        TypeAdapter(SingleLineText).validate_python("a\nb")
