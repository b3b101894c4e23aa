"""Request dependencies for the process settings and the caller's address.

Every dependency is `async`, because FastAPI runs a synchronous one in a thread pool.
"""

from typing import Annotated

from fastapi import Depends, Request

from turnout.settings import Settings


async def get_settings(request: Request) -> Settings:
    settings: Settings = request.app.state.settings
    return settings


async def get_client_address(request: Request) -> str:
    """Return the peer address, which uvicorn takes from X-Forwarded-For behind a trusted proxy."""
    return request.client.host if request.client else ""


AppSettings = Annotated[Settings, Depends(get_settings)]
ClientAddress = Annotated[str, Depends(get_client_address)]
