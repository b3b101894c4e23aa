"""The base model, paging and the input types that all API schemas share."""

import base64
import re
import unicodedata
import uuid
from collections.abc import Sequence
from datetime import UTC, datetime
from typing import Annotated, Any, Generic, Self, TypeVar

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    Strict,
)
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticCustomError

from turnout.errors import InvalidInputError

T = TypeVar("T")

DEFAULT_PAGE_SIZE = 50
MAX_PAGE_SIZE = 100
MIN_INSTANT = datetime(1970, 1, 1, tzinfo=UTC)
MAX_INSTANT = datetime(2200, 1, 1, tzinfo=UTC)

# Control characters other than tab and line ends, and lone surrogates.
INVALID_CHARACTER = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f\x7f-\x9f\ud800-\udfff]")
TAB_OR_LINE_BREAK = re.compile(r"[\t\n\r\u2028\u2029]")
# Embeddings, overrides and isolates, which also reorder the text that follows a name.
BIDI_CONTROL = re.compile(r"[\u202a-\u202e\u2066-\u2069]")
# The Hangul fillers and the blank Braille pattern are letters and symbols that draw nothing.
FILLER_CHARACTERS = set("\u115f\u1160\u2800\u3164\uffa0")


class ApiModel(BaseModel):
    """snake_case in Python, camelCase in JSON. `model_validate` also accepts rows and entities."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
        json_schema_serialization_defaults_required=True,
    )


def create_validation_error(user_message: str) -> PydanticCustomError:
    """Return an error for a validator to raise; the app shows `user_message` unchanged."""
    return PydanticCustomError("user_message", "{user_message}", {"user_message": user_message})


def reject_invalid_characters(text: str) -> str:
    if INVALID_CHARACTER.search(text):
        raise PydanticCustomError("invalid_character", "text has a control character or surrogate")
    return text


def normalize_text(text: str) -> str:
    return unicodedata.normalize("NFC", reject_invalid_characters(text).strip())


def reject_line_breaks(text: str) -> str:
    if TAB_OR_LINE_BREAK.search(text):
        raise PydanticCustomError("invalid_character", "text has a tab or line break")
    return text


def reject_bidi_controls(text: str) -> str:
    if BIDI_CONTROL.search(text):
        raise PydanticCustomError("invalid_character", "text has a bidirectional control")
    return text


def is_invisible_character(character: str) -> bool:
    is_format_character = unicodedata.category(character) == "Cf"
    return character.isspace() or is_format_character or character in FILLER_CHARACTERS


def reject_blank_text(text: str) -> str:
    if all(map(is_invisible_character, text)):
        raise PydanticCustomError("blank_text", "text has no visible character")
    return text


def reject_null(value: T | None) -> T:
    if value is None:
        raise PydanticCustomError("null_value", "value can be omitted but not null")
    return value


def reject_boolean(value: object) -> object:
    if isinstance(value, bool):
        raise ValueError(f"value={value} is not a number")
    return value


def parse_instant(value: object) -> object:
    """Parse ISO 8601 only; Pydantic's own parser also accepts Unix timestamps."""
    return datetime.fromisoformat(value) if isinstance(value, str) else value


def convert_to_utc(instant: datetime) -> datetime:
    if not MIN_INSTANT <= instant < MAX_INSTANT:
        raise ValueError(f"instant={instant} is outside [{MIN_INSTANT}, {MAX_INSTANT})")
    return instant.astimezone(UTC)


# Add a length at the point of use: `Annotated[RequiredText, Field(max_length=80)]`.
MultilineText = Annotated[str, AfterValidator(normalize_text)]
SingleLineText = Annotated[MultilineText, AfterValidator(reject_line_breaks)]
RequiredText = Annotated[SingleLineText, AfterValidator(reject_blank_text)]
RequiredMultilineText = Annotated[MultilineText, AfterValidator(reject_blank_text)]
DisplayName = Annotated[
    RequiredText, AfterValidator(reject_bidi_controls), Field(min_length=3, max_length=24)
]
Slug = Annotated[str, Field(pattern=r"^[a-z0-9_-]+$", max_length=100)]

Instant = Annotated[
    AwareDatetime, Strict(), BeforeValidator(parse_instant), AfterValidator(convert_to_utc)
]
Latitude = Annotated[float, Field(ge=-90, le=90), BeforeValidator(reject_boolean)]
Longitude = Annotated[float, Field(ge=-180, le=180), BeforeValidator(reject_boolean)]

# A PATCH field that may be left out but not set to null: `title: Omittable[Title] = None`.
Omittable = Annotated[T | None, AfterValidator(reject_null)]


class Position(ApiModel):
    lat: Latitude
    lng: Longitude


class ErrorResponse(ApiModel):
    code: str
    message: str
    details: dict[str, Any]


class Page(ApiModel, Generic[T]):
    """A list response. Subclass it to name the type: `class EventPage(Page[EventSummary])`."""

    items: list[T]
    next_cursor: str | None = None


class PageQuery(ApiModel):
    cursor: str | None = Field(default=None, max_length=500)
    limit: int = Field(default=DEFAULT_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)


class InvalidCursorError(InvalidInputError):
    code = "invalid_cursor"
    user_message = "This list is out of date. Refresh it and try again."


class Cursor(ApiModel):
    """The sort key of a page's last row. A client can forge it, so bound every field."""

    def encode(self) -> str:
        return base64.urlsafe_b64encode(self.model_dump_json().encode()).decode()

    @classmethod
    def decode(cls, cursor: str) -> Self:
        try:
            return cls.model_validate_json(base64.b64decode(cursor, b"-_", validate=True))
        except ValueError as error:
            raise InvalidCursorError(f"cursor is not a {cls.__name__}") from error

    @classmethod
    def split_page(cls, rows: Sequence[T], limit: int) -> tuple[Sequence[T], str | None]:
        """Split the result of a `LIMIT limit + 1` query into the page and its next cursor.

        The cursor's fields are read from the row attributes of the same names.
        """
        if len(rows) <= limit:
            return rows, None
        return rows[:limit], cls.model_validate(rows[limit - 1]).encode()


def build_avatar_url(avatar_id: uuid.UUID | None) -> str | None:
    return f"/avatars/{avatar_id}" if avatar_id else None
