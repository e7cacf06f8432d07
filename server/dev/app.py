from ipaddress import ip_address

import structlog
from fastapi import APIRouter, FastAPI
from fastapi.middleware.cors import CORSMiddleware

from trato.api.dependencies import Context, IpAddress
from trato.app import create_app
from trato.errors import NotFoundError
from trato.gateways import Gateways
from trato.settings import Settings

router = APIRouter(prefix="/dev")


@router.get("/sms")
async def get_latest_text(phone: str, context: Context, client_ip: IpAddress) -> dict[str, str]:
    # An unencoded "+" in a query string arrives as a space.
    text = context.gateways.sms.latest_texts.get("+" + phone.lstrip("+ "))
    if text is None or not ip_address(client_ip).is_loopback:
        raise NotFoundError(f"no text for phone={phone} is available to this client")
    return {"text": text}


def create_dev_app(settings: Settings, gateways: Gateways) -> FastAPI:
    # An entry per request would bury the printed sign-in codes.
    structlog.configure(wrapper_class=structlog.make_filtering_bound_logger("warning"))
    app = create_app(settings, gateways)
    app.include_router(router)
    # The browser preview is served from another port.
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1)(:\d+)?",
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Date", "Retry-After"],
    )
    return app
