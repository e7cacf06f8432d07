from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import and_, bindparam, case, func, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from trato.domain.enums import Role
from trato.errors import NotFoundError
from trato.models.accounts import User
from trato.models.jobs import Job
from trato.models.messages import Message
from trato.models.requests import Request
from trato.models.threads import Thread
from trato.schemas.pagination import MAX_PAGE_SIZE
from trato.schemas.threads import ThreadDetail, UnreadCountPage
from trato.services.matching import REQUEST_IS_OPEN, build_unblocked_condition

CHAT_GRACE_PERIOD = timedelta(hours=24)

_IS_CUSTOMER = Request.customer_id == bindparam("user_id")
_SELECT_THREAD = (
    select(
        User,
        Thread.request_id,
        Job.id.label("job_id"),
        Job.closed_at.label("job_closed_at"),
        _IS_CUSTOMER.label("is_customer"),
        REQUEST_IS_OPEN.label("is_request_open"),
        build_unblocked_condition(Request.customer_id, Thread.provider_id).label("is_unblocked"),
    )
    .join_from(Thread, Request)
    .join(User, User.id == case((_IS_CUSTOMER, Thread.provider_id), else_=Request.customer_id))
    .outerjoin(Job, and_(Job.request_id == Thread.request_id, Job.thread_id == Thread.id))
    .where(
        Thread.id == bindparam("thread_id"),
        or_(_IS_CUSTOMER, Thread.provider_id == bindparam("user_id")),
    )
)


async def get_thread(session: AsyncSession, *, user: User, thread_id: UUID) -> ThreadDetail:
    result = await session.execute(_SELECT_THREAD, {"thread_id": thread_id, "user_id": user.id})
    if (row := result.first()) is None:
        raise NotFoundError(f"thread id={thread_id} not found")

    is_reachable = row.is_unblocked and row.User.deleted_at is None
    if row.job_id is None:
        is_writable = is_reachable and row.is_request_open
    elif row.job_closed_at:
        is_writable = is_reachable and datetime.now(UTC) < row.job_closed_at + CHAT_GRACE_PERIOD
    else:
        # The parties of an open job have no other way to coordinate, so a block does not apply.
        is_writable = True
    return ThreadDetail(
        id=thread_id,
        request_id=row.request_id,
        job_id=row.job_id,
        role=Role.CUSTOMER if row.is_customer else Role.PROVIDER,
        other_party=row.User,
        is_read_only=not is_writable,
    )


async def list_unread_counts(session: AsyncSession, *, user: User) -> UnreadCountPage:
    rows = await session.execute(
        select(Message.thread_id, func.count().label("unread_count"))
        .where(Message.recipient_id == user.id, ~Message.is_read)
        .group_by(Message.thread_id)
        .order_by(func.max(Message.sent_at).desc())
        .limit(MAX_PAGE_SIZE)
    )
    return UnreadCountPage(items=rows.all())


async def mark_thread_read(
    session: AsyncSession, *, user: User, thread_id: UUID, sent_at: datetime
) -> None:
    await get_thread(session, user=user, thread_id=thread_id)
    await session.execute(
        update(Message)
        .where(
            Message.recipient_id == user.id,
            Message.thread_id == thread_id,
            ~Message.is_read,
            Message.sent_at <= sent_at,
        )
        .values(is_read=True)
    )
