"""Environment variables, read once at process start. `.env.example` describes each one."""

from typing import Annotated, Literal

from pydantic import AnyUrl, EmailStr, Field, FilePath, NameEmail, SecretStr, UrlConstraints
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    """What every process needs, including migrations and the CLI."""

    model_config = SettingsConfigDict(
        env_file=".env", env_ignore_empty=True, extra="ignore", hide_input_in_errors=True
    )

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)
    bcrypt_rounds: int = Field(default=12, ge=4, le=31)
    log_level: Literal["debug", "info", "warning", "error"] = "info"


class Settings(DatabaseSettings):
    """Settings of an API process."""

    secret_key: SecretStr = Field(min_length=32)
    database_pool_size: int = Field(default=10, ge=1)
    geoip_database_path: FilePath | None = None
    support_email: EmailStr | None = None
    operator_identity: str | None = None


class WorkerSettings(DatabaseSettings):
    """Settings of the Celery worker and beat."""

    redis_url: str = Field(pattern=r"^rediss?://", repr=False)
    worker_queue_name: str = "turnout"


class SmtpSettings(BaseSettings):
    """Settings of the worker's SMTP mailer."""

    model_config = DatabaseSettings.model_config

    smtp_url: Annotated[
        AnyUrl,
        UrlConstraints(allowed_schemes=["smtp", "smtp+starttls", "smtps"], host_required=True),
    ] = Field(repr=False)
    mail_from: NameEmail
