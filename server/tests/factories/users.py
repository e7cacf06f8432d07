from dataclasses import dataclass
from itertools import count
from uuid import UUID

from dev.factories import ProviderOptions, VehicleOptions, insert_provider, insert_user
from trato.services.auth import issue_token

_serial_numbers = count(1)


@dataclass(frozen=True)
class Credentials:
    id: UUID
    phone: str
    token: str


def generate_phone():
    return f"+59891{next(_serial_numbers):06}"


def build_provider_options(*, vehicle=None, has_vehicle=True, **options):
    """Return options with a unique plate. `vehicle` holds the fields to override."""
    vehicle_fields = {"plate": f"SAA {next(_serial_numbers):04}", **(vehicle or {})}
    return ProviderOptions(VehicleOptions(**vehicle_fields) if has_vehicle else None, **options)


async def create_credentials(context, *, name, is_reviewer=False, provider_options=None):
    """Insert a user with a complete profile, and sign them in."""
    storage = context.gateways.file_storage
    region = context.settings.region
    async with context.transactions.open_session() as session:
        user = await insert_user(
            session, storage, phone=generate_phone(), name=name, is_reviewer=is_reviewer
        )
        if provider_options:
            await insert_provider(
                session, storage, user=user, options=provider_options, region=region
            )
        token = issue_token(session, user=user, settings=context.settings)
    return Credentials(user.id, user.phone, token)
