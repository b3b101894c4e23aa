"""Operator commands: `python -m turnout.cli --help`."""

import json

import typer

from turnout.main import create_api

app = typer.Typer(add_completion=False, no_args_is_help=True, pretty_exceptions_enable=False)


@app.callback()
def describe_commands() -> None:
    """Turnout's operator commands."""


@app.command()
def print_openapi() -> None:
    """Print the OpenAPI document. Needs no settings."""
    typer.echo(json.dumps(create_api().openapi(), indent=2))


if __name__ == "__main__":
    app()
