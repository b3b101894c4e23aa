"""The API's entry point: `uvicorn turnout.main:create_app --factory`."""

import gc
import sys
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.staticfiles import StaticFiles
from pydantic import ValidationError
from uvicorn.config import STARTUP_FAILURE

from turnout.accounts.router import router as accounts_router
from turnout.admin.router import router as admin_router
from turnout.auth.router import router as auth_router
from turnout.checkins.router import router as checkins_router
from turnout.clock import Clock, get_system_time
from turnout.database import Database
from turnout.error_handlers import register_error_handlers
from turnout.events.router import router as events_router
from turnout.games.router import router as games_router
from turnout.health import router as health_router
from turnout.logs import configure_logging
from turnout.middleware import BodyLimitMiddleware, RequestContextMiddleware
from turnout.notifications.hub import LiveHub
from turnout.notifications.router import router as notifications_router
from turnout.progression.router import router as progression_router
from turnout.registrations.router import router as registrations_router
from turnout.results.router import router as results_router
from turnout.rounds.router import router as rounds_router
from turnout.schemas.common import ErrorResponse
from turnout.search.ip_location import IpLocator, create_ip_locator
from turnout.search.router import router as search_router
from turnout.settings import Settings
from turnout.stores.router import router as stores_router
from turnout.templating import STATIC_DIRECTORY

# Routes are matched in order, so the busiest routers come first.
ROUTERS = (
    search_router,
    registrations_router,
    events_router,
    checkins_router,
    rounds_router,
    notifications_router,
    accounts_router,
    auth_router,
    results_router,
    progression_router,
    stores_router,
    games_router,
    health_router,
    admin_router,
)


@asynccontextmanager
async def lifespan(app: FastAPI) -> AsyncIterator[None]:
    # Otherwise each full garbage collection walks every imported module and pauses all requests.
    gc.freeze()
    async with app.state.live_hub.run_listener():
        yield
    await app.state.database.engine.dispose()


def create_api() -> FastAPI:
    """Return the routes without their runtime dependencies, which is enough for OpenAPI."""
    app = FastAPI(
        title="Turnout API",
        version="1.0.0",
        lifespan=lifespan,
        # The interactive pages load their scripts from a third-party host.
        docs_url=None,
        redoc_url=None,
        generate_unique_id_function=lambda route: route.name,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
    )
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    app.mount("/static", StaticFiles(directory=STATIC_DIRECTORY))
    return app


def load_settings() -> Settings:
    try:
        return Settings()
    except ValidationError as error:
        sys.stderr.write(f"{error}\n")
        # With `--workers`, uvicorn respawns a process forever after any other exit code.
        sys.exit(STARTUP_FAILURE)


def create_app(
    settings: Settings | None = None,
    clock: Clock = get_system_time,
    ip_locator: IpLocator | None = None,
) -> FastAPI:
    settings = settings or load_settings()
    configure_logging(settings.log_level)
    app = create_api()
    app.state.settings = settings
    app.state.clock = clock
    app.state.ip_locator = ip_locator or create_ip_locator(settings.geoip_database_path)
    app.state.database = Database(settings.database_url, settings.database_pool_size)
    app.state.live_hub = LiveHub(settings.database_url)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(RequestContextMiddleware, clock=clock)
    return app
