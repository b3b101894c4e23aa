from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any

from sqlalchemy import Select
from sqlalchemy.ext.asyncio import AsyncSession

PAGE_SIZE = 25


@dataclass(frozen=True)
class NumberedPage:
    rows: Sequence[Any]
    number: int
    has_next: bool


async def fetch_page(
    session: AsyncSession, statement: Select[*tuple[Any, ...]], page_number: int
) -> NumberedPage:
    offset = (page_number - 1) * PAGE_SIZE
    rows = (await session.execute(statement.offset(offset).limit(PAGE_SIZE + 1))).all()
    return NumberedPage(rows[:PAGE_SIZE], page_number, has_next=len(rows) > PAGE_SIZE)
