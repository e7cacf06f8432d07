import re
from typing import Annotated

import typer

from trato.commands.runner import run_with_database
from trato.realtime.transactions import TransactionManager
from trato.services.staff import set_reviewer_role
from trato.settings import CoreSettings, load_settings


def grant_reviewer(
    phone: Annotated[str, typer.Argument(help="With its country code, as in +598 99 123 456.")],
    revoke: Annotated[bool, typer.Option("--revoke", help="Remove the role instead.")] = False,
) -> None:
    """Give the reviewer role to the account of PHONE, which must have signed in once."""
    e164_phone = re.sub(r"[\s().-]", "", phone)
    if not e164_phone.startswith("+"):
        raise typer.BadParameter(f"phone={phone} must start with + and its country code")

    async def update_role(transactions: TransactionManager) -> None:
        async with transactions.open_session() as session:
            await set_reviewer_role(session, phone=e164_phone, is_reviewer=not revoke)

    run_with_database(load_settings(CoreSettings), update_role)
    typer.echo(f"{e164_phone} is {'not ' if revoke else ''}a reviewer")
