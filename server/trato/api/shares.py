from fastapi import APIRouter, Response
from fastapi.responses import HTMLResponse

from trato.api.dependencies import CurrentRegion, PreferredLanguage, Session
from trato.api.share_page.rendering import PRIVACY_HEADERS, render_share_page
from trato.errors import LinkClosedError, NotFoundError
from trato.schemas.shares import SharedLocation
from trato.services import shares

router = APIRouter(prefix="/t", tags=["safety"])


@router.get("/{token}", response_class=HTMLResponse)
async def get_share_page(
    token: str, session: Session, language: PreferredLanguage, region: CurrentRegion
) -> HTMLResponse:
    try:
        location = await shares.get_shared_location(session, token=token)
    except (LinkClosedError, NotFoundError) as error:
        return render_share_page(None, status=error.status, language=language, region=region)
    return render_share_page(location, status=200, language=language, region=region)


@router.get("/{token}/location")
async def get_shared_location(token: str, session: Session, response: Response) -> SharedLocation:
    response.headers.update(PRIVACY_HEADERS)
    return await shares.get_shared_location(session, token=token)
