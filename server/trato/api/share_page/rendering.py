import json
import secrets
from datetime import datetime, timedelta
from pathlib import Path

from babel.dates import format_time, format_timedelta
from fastapi.responses import HTMLResponse
from jinja2 import Environment, FileSystemLoader, StrictUndefined

from trato.domain.enums import Language
from trato.domain.trail import project_trail
from trato.schemas.shares import SharedLocation
from trato.settings import Region

PAGE_DIRECTORY = Path(__file__).parent
PRIVACY_HEADERS = {
    "Cache-Control": "no-store",
    "Referrer-Policy": "no-referrer",
    "X-Robots-Tag": "noindex",
}

_environment = Environment(
    loader=FileSystemLoader(PAGE_DIRECTORY),
    autoescape=True,
    auto_reload=False,
    undefined=StrictUndefined,
)
_texts = {
    language: json.loads((PAGE_DIRECTORY / f"{language}.json").read_bytes())
    for language in Language
}


def render_share_page(
    location: SharedLocation | None, *, status: int, language: Language, region: Region
) -> HTMLResponse:
    """Render the live page, or without a `location` the notice for an error `status`."""

    def format_age(seconds: int) -> str:
        age = timedelta(seconds=max(seconds, 1))
        return format_timedelta(age, threshold=1, locale=language.value)

    def format_clock_time(timestamp: datetime) -> str:
        return format_time(timestamp, "short", tzinfo=region.time_zone, locale=language.value)

    nonce = secrets.token_urlsafe()
    html = _environment.get_template("page.jinja").render(
        location=location,
        trail=project_trail(location.trail) if location and location.trail else None,
        status=status,
        language=language,
        text=_texts[language],
        emergency_number=region.emergency_number,
        format_age=format_age,
        format_clock_time=format_clock_time,
        nonce=nonce,
    )
    policy = (
        f"default-src 'none'; script-src 'nonce-{nonce}'; style-src 'nonce-{nonce}'; "
        "connect-src 'self'; img-src data:; base-uri 'none'; frame-ancestors 'none'"
    )
    return HTMLResponse(html, status, {**PRIVACY_HEADERS, "Content-Security-Policy": policy})
