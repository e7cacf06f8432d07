from dataclasses import dataclass

from sqlalchemy import select

from dev.factories import ProviderOptions, VehicleOptions, insert_provider, insert_user
from trato.domain.enums import DocumentStatus, Service, VehicleKind
from trato.gateways.file_storage import FileStorage
from trato.models.accounts import User
from trato.realtime.transactions import open_transaction_manager
from trato.settings import CoreSettings


@dataclass(frozen=True)
class Login:
    phone: str
    name: str
    description: str
    provider: ProviderOptions | None = None
    is_reviewer: bool = False


TEST_LOGINS = [
    Login("+59899000001", "Ana Pereira", "customer"),
    Login("+59899000002", "Bruno Silva", "customer"),
    Login(
        "+59899000003",
        "Carlos Méndez",
        "provider with a car",
        ProviderOptions(VehicleOptions("SBA 1234")),
    ),
    Login(
        "+59899000004",
        "Daniela Rocha",
        "provider with a car",
        ProviderOptions(VehicleOptions("SCD 5678", VehicleKind.CAR, "Suzuki", "Swift", "Red")),
    ),
    Login(
        "+59899000005",
        "Emiliano Sosa",
        "provider with a motorbike",
        ProviderOptions(
            VehicleOptions("SMT 901", VehicleKind.MOTORBIKE, "Yumbo", "GS 125", "Black", 20),
            services=(Service.DELIVERY, Service.PARCEL),
        ),
    ),
    Login(
        "+59899000006",
        "Florencia Viera",
        "provider with a truck",
        ProviderOptions(
            VehicleOptions("STP 2345", VehicleKind.TRUCK, "JMC", "N900", "Blue", 4000),
            services=(Service.FREIGHT,),
            radius_km=30,
        ),
    ),
    Login(
        "+59899000007",
        "Gonzalo Núñez",
        "provider with pending documents",
        ProviderOptions(
            VehicleOptions("SEF 6789", VehicleKind.CAR, "Fiat", "Cronos", "Grey"),
            document_status=DocumentStatus.PENDING,
        ),
    ),
    Login("+59899000009", "Inés Cabrera", "reviewer, for the staff console", is_reviewer=True),
]


async def seed_test_logins(settings: CoreSettings, storage: FileStorage) -> None:
    """Insert each test login whose phone number has no account."""
    async with (
        open_transaction_manager(settings) as transactions,
        transactions.open_session() as session,
    ):
        for login in TEST_LOGINS:
            if await session.scalar(select(User.id).where(User.phone == login.phone)):
                continue
            user = await insert_user(
                session, storage, phone=login.phone, name=login.name, is_reviewer=login.is_reviewer
            )
            if login.provider:
                await insert_provider(
                    session, storage, user=user, options=login.provider, region=settings.region
                )
