import enum

from sqlalchemy import Index, false, text
from sqlalchemy.orm import Mapped, mapped_column

from turnout.models.base import Base
from turnout.models.search_text import create_search_text_column


class GameCategory(enum.StrEnum):
    TCG = "tcg"
    BOARD = "board"
    MINIATURES = "miniatures"
    OTHER = "other"


class Game(Base):
    __tablename__ = "games"
    __table_args__ = (Index("uq_games_lower_name", text("lower(name)"), unique=True),)

    id: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    category: Mapped[GameCategory]
    # Featured games are offered as chips before the full list is opened.
    is_featured: Mapped[bool] = mapped_column(default=False, server_default=false())
    search_text: Mapped[str] = create_search_text_column("name")
