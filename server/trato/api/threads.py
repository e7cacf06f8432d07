from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from trato.api.dependencies import CurrentUser, Session
from trato.schemas.messages import MessageCreate, MessageDetail, MessagePage
from trato.schemas.pagination import PageQuery
from trato.schemas.threads import ReadReceipt, ThreadDetail, UnreadCountPage
from trato.services import messages, threads

router = APIRouter(prefix="/threads", tags=["chat"])


@router.get("/unread")
async def list_unread_counts(session: Session, user: CurrentUser) -> UnreadCountPage:
    return await threads.list_unread_counts(session, user=user)


@router.get("/{thread_id}")
async def get_thread(thread_id: UUID, session: Session, user: CurrentUser) -> ThreadDetail:
    return await threads.get_thread(session, user=user, thread_id=thread_id)


@router.post("/{thread_id}/read", status_code=204)
async def mark_thread_read(
    thread_id: UUID, body: ReadReceipt, session: Session, user: CurrentUser
) -> None:
    await threads.mark_thread_read(session, user=user, thread_id=thread_id, sent_at=body.sent_at)


@router.get("/{thread_id}/messages")
async def list_messages(
    thread_id: UUID, query: Annotated[PageQuery, Query()], session: Session, user: CurrentUser
) -> MessagePage:
    return await messages.list_messages(session, user=user, thread_id=thread_id, query=query)


@router.post("/{thread_id}/messages", status_code=201)
async def send_message(
    thread_id: UUID, body: MessageCreate, session: Session, user: CurrentUser
) -> MessageDetail:
    return await messages.send_message(session, user=user, thread_id=thread_id, draft=body)
