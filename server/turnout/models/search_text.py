"""The form in which names are stored and compared for text search."""

from sqlalchemy import ColumnElement, Computed, Text, column, func, literal_column
from sqlalchemy.orm import MappedColumn, mapped_column


def normalize_search_text(value: ColumnElement[str]) -> ColumnElement[str]:
    """Lower-case `value` and drop its accents and apostrophes, so "pokemon" finds "Pokémon"."""
    decomposed = func.normalize(value, literal_column("NFKD"))
    ignored_characters = literal_column(r"'[\u0300-\u036f\u0027\u2019]'", Text)
    stripped = func.regexp_replace(
        decomposed, ignored_characters, literal_column("''"), literal_column("'g'")
    )
    return func.lower(stripped, type_=Text)


def create_search_text_column(source_column_name: str) -> MappedColumn[str]:
    expression = normalize_search_text(column(source_column_name, Text))
    return mapped_column(Computed(expression, persisted=True), deferred=True)
