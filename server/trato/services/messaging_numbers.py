from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from trato.domain.enums import DocumentStatus, DocumentType, Role
from trato.models.accounts import User
from trato.models.documents import Document
from trato.schemas.auth import CodeReceipt
from trato.schemas.documents import DocumentDetail
from trato.services.accounts import require_role
from trato.services.documents import retire_document_types
from trato.services.one_time_codes import CodeDelivery, consume_code, send_code
from trato.services.provider_status import refresh_provider_status
from trato.services.providers import lock_own_provider
from trato.services.rate_limits import RateLimit, consume_rate_limit
from trato.settings import Settings

USER_CODE_LIMIT = RateLimit("codes_per_user", 5, timedelta(hours=1))


async def send_confirmation_code(
    session: AsyncSession, *, user: User, phone: str, delivery: CodeDelivery, settings: Settings
) -> CodeReceipt:
    require_role(user, Role.PROVIDER)
    await consume_rate_limit(session, USER_CODE_LIMIT, user.id)
    return await send_code(
        session, purpose=_build_purpose(user), phone=phone, delivery=delivery, settings=settings
    )


async def confirm_messaging_number(
    session: AsyncSession, *, user: User, phone: str, code: str, settings: Settings
) -> DocumentDetail:
    """Approve `phone` as the messaging number. The code is the evidence, so no review follows."""
    provider = await lock_own_provider(session, user)
    await consume_code(
        session, purpose=_build_purpose(user), phone=phone, code=code, settings=settings
    )
    await retire_document_types(session, user.id, [DocumentType.MESSAGING_NUMBER])
    document = Document(
        provider_id=user.id,
        type=DocumentType.MESSAGING_NUMBER,
        phone=phone,
        status=DocumentStatus.APPROVED,
    )
    session.add(document)
    await refresh_provider_status(session, provider, settings.region)
    return DocumentDetail.model_validate(document)


def _build_purpose(user: User) -> str:
    return f"messaging_number:{user.id}"
