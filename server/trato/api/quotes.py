from fastapi import APIRouter, Depends

from trato.api.dependencies import CurrentRegion, get_current_user
from trato.schemas.quotes import Quote, QuoteInput
from trato.services import quotes

router = APIRouter(prefix="/quotes", tags=["quotes"], dependencies=[Depends(get_current_user)])


@router.post("")
async def calculate_quote(body: QuoteInput, region: CurrentRegion) -> Quote:
    return quotes.calculate_quote(body, region)
