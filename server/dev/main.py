"""The API's development entry point: `uvicorn dev.main:create_dev_app --factory`."""

from fastapi import FastAPI

from dev.settings import DevSettings
from turnout.main import create_app


def create_dev_app() -> FastAPI:
    return create_app(DevSettings())
