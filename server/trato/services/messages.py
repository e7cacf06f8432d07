from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from trato.domain.enums import FilePurpose
from trato.errors import IdConflictError, ThreadReadOnlyError
from trato.models.accounts import User
from trato.models.messages import Message
from trato.realtime.transactions import queue_event
from trato.schemas.events import ChatMessageData, ChatMessageEvent
from trato.schemas.messages import MessageCreate, MessageDetail, MessagePage
from trato.schemas.pagination import PageQuery
from trato.services.accounts import lock_own_account
from trato.services.files import attach_file, release_files
from trato.services.pagination import fetch_page
from trato.services.rate_limits import RateLimit, consume_rate_limit
from trato.services.threads import get_thread

MESSAGE_LIMIT = RateLimit("messages_per_user", 60, timedelta(minutes=1))
MESSAGE_RETENTION = timedelta(days=90)

_SELECT_MESSAGE = select(Message).where(Message.id == bindparam("message_id"))
_SELECT_MESSAGES = select(Message).where(Message.thread_id == bindparam("thread_id"))


async def send_message(
    session: AsyncSession, *, user: User, thread_id: UUID, draft: MessageCreate
) -> MessageDetail:
    """Store a message, or return the caller's existing message with `draft.id`."""
    await lock_own_account(session, user)
    thread = await get_thread(session, user=user, thread_id=thread_id)
    if existing_message := await session.scalar(_SELECT_MESSAGE, {"message_id": draft.id}):
        if (existing_message.sender_id, existing_message.thread_id) != (user.id, thread_id):
            raise IdConflictError(f"id={draft.id} is already in use")
        return MessageDetail.from_object(existing_message, job_id=thread.job_id)
    if thread.is_read_only:
        raise ThreadReadOnlyError(f"thread id={thread_id} is read-only")
    await consume_rate_limit(session, MESSAGE_LIMIT, user.id)

    file_id = await attach_file(session, owner=user, url=draft.image_url, purpose=FilePurpose.CHAT)
    if file_id:
        await release_files(session, [file_id], retention=MESSAGE_RETENTION)
    message = Message(
        id=draft.id,
        thread_id=thread_id,
        sender_id=user.id,
        recipient_id=thread.other_party.id,
        text=draft.text,
        image_file_id=file_id,
    )
    session.add(message)
    await session.flush()
    data = ChatMessageData(thread_id=thread_id, message_id=message.id, sender_id=user.id)
    queue_event(session, [message.sender_id, message.recipient_id], ChatMessageEvent(data=data))
    return MessageDetail.from_object(message, job_id=thread.job_id)


async def list_messages(
    session: AsyncSession, *, user: User, thread_id: UUID, query: PageQuery
) -> MessagePage:
    thread = await get_thread(session, user=user, thread_id=thread_id)
    return await fetch_message_page(session, query, thread_id=thread_id, job_id=thread.job_id)


async def fetch_message_page(
    session: AsyncSession, query: PageQuery, *, thread_id: UUID, job_id: UUID | None
) -> MessagePage:
    """Return a page of the thread. The caller has checked access."""
    messages, next_cursor = await fetch_page(
        session,
        _SELECT_MESSAGES,
        query,
        sort_key=(Message.sent_at, Message.id),
        thread_id=thread_id,
    )
    items = [MessageDetail.from_object(message, job_id=job_id) for message in messages]
    return MessagePage(items=items, next_cursor=next_cursor)
