"""Renders the pages and mails in `templates/`. Values in `.html` templates are escaped."""

from pathlib import Path

from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

STATIC_DIRECTORY = Path(__file__).parent / "static"

PAGE_HEADERS = {
    # Allows no inline script or style, so markup that reached a page could not run.
    "Content-Security-Policy": (
        "default-src 'self'; base-uri 'none'; form-action 'self'; frame-ancestors 'none'"
    ),
    "Referrer-Policy": "same-origin",
}

environment = Environment(
    loader=PackageLoader("turnout"),
    autoescape=select_autoescape(),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


def render_template(template_name: str, **context: object) -> str:
    return environment.get_template(template_name).render(context)


def render_page(template_name: str, status_code: int = 200, **context: object) -> HTMLResponse:
    return HTMLResponse(render_template(template_name, **context), status_code, PAGE_HEADERS)
