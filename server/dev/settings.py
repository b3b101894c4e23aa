"""Settings with defaults that are acceptable only on a developer's computer."""

from typing import Literal

from pydantic import Field, SecretStr
from pydantic_settings import SettingsConfigDict

from dev.databases import DEFAULT_DATABASE_URL
from turnout.settings import Settings, WorkerSettings


class DevSettings(Settings, WorkerSettings):
    # server/.env may name a production database, whose outbox the fake mailer would drain.
    model_config = SettingsConfigDict(env_file=None)

    database_url: str = Field(default=DEFAULT_DATABASE_URL, repr=False)
    redis_url: str = Field(default="redis://127.0.0.1:6379", repr=False)
    secret_key: SecretStr = SecretStr("development-only-secret-key-0123456789")
    support_email: str | None = "support@example.com"
    worker_queue_name: str = "turnout_dev"
    log_level: Literal["debug", "info", "warning", "error"] = "warning"
