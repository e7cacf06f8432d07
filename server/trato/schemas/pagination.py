from typing import Annotated

from pydantic import Field

from trato.schemas.base import InputModel, constrain_text

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 100

PageSize = Annotated[int, Field(ge=1, le=MAX_PAGE_SIZE)]


class PageQuery(InputModel):
    cursor: Annotated[str, constrain_text(max_length=200)] | None = None
    limit: PageSize = DEFAULT_PAGE_SIZE
