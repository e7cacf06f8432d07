from typing import Any, TypeVar

from sqlalchemy import Select

from trato.models.base import Base

SelectT = TypeVar("SelectT", bound=Select[*tuple[Any, ...]])


def add_row_lock(statement: SelectT, model: type[Base], *, skip_locked: bool = False) -> SelectT:
    """Make `statement` lock its rows of `model` and refresh objects that are already loaded.

    The lock is FOR NO KEY UPDATE, which does not block inserts that reference the row.
    """
    return statement.with_for_update(
        of=model, key_share=True, skip_locked=skip_locked
    ).execution_options(populate_existing=True)
