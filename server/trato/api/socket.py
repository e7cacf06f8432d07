import asyncio
from contextlib import suppress
from typing import NoReturn

from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from pydantic import ValidationError

from trato.api.dependencies import Context
from trato.context import AppContext
from trato.database import TRANSIENT_DATABASE_ERRORS
from trato.errors import UnauthenticatedError
from trato.realtime.connections import CloseCode, Connection
from trato.schemas.socket import AuthMessage, TrackPointMessage
from trato.services.auth import authenticate_token
from trato.services.track_points import PositionReport

AUTH_TIMEOUT_SECONDS = 10
CLOSE_TIMEOUT_SECONDS = 2
TRACK_POINT_READ_INTERVAL_SECONDS = 0.02

router = APIRouter()


@router.websocket("/ws")
async def serve_socket(websocket: WebSocket, context: Context) -> None:
    await websocket.accept()
    try:
        connection = await _authenticate_socket(websocket, context)
        close_code = await _exchange_messages(websocket, connection, context)
    except WebSocketDisconnect:
        return
    except TimeoutError:
        close_code = CloseCode.TIMEOUT
    except ValidationError:
        close_code = CloseCode.INVALID_MESSAGE
    except UnauthenticatedError:
        close_code = CloseCode.UNAUTHENTICATED
    except TRANSIENT_DATABASE_ERRORS:
        close_code = CloseCode.TRY_AGAIN_LATER
    # The close frame cannot be written to a peer that has stopped reading.
    with suppress(TimeoutError, WebSocketDisconnect):
        await asyncio.wait_for(websocket.close(close_code), CLOSE_TIMEOUT_SECONDS)


async def _authenticate_socket(websocket: WebSocket, context: AppContext) -> Connection:
    async with asyncio.timeout(AUTH_TIMEOUT_SECONDS):
        token = AuthMessage.model_validate_json(await _receive_text(websocket)).token
    async with context.transactions.open_session() as session:
        principal = await authenticate_token(session, token=token, settings=context.settings)
    return Connection(principal.user.id, principal.auth_session_id)


async def _exchange_messages(
    websocket: WebSocket, connection: Connection, context: AppContext
) -> CloseCode:
    """Run until the server requests a close, or until reading or writing raises."""
    context.dispatcher.registry.add_connection(connection)
    context.dispatcher.queue_heartbeats([connection])
    futures: list[asyncio.Future[CloseCode]] = [
        connection.close_code,
        asyncio.create_task(_read_track_points(websocket, connection, context)),
        asyncio.create_task(_write_messages(websocket, connection)),
    ]
    try:
        finished, _ = await asyncio.wait(futures, return_when=asyncio.FIRST_COMPLETED)
        return finished.pop().result()
    finally:
        context.dispatcher.registry.remove_connection(connection)
        for future in futures:
            future.cancel()
        await asyncio.gather(*futures, return_exceptions=True)


async def _read_track_points(
    websocket: WebSocket, connection: Connection, context: AppContext
) -> NoReturn:
    while True:
        message = TrackPointMessage.model_validate_json(await _receive_text(websocket))
        context.position_reports.add_item(PositionReport(connection.user_id, message.data))
        # Backpressure, so that one socket cannot fill the queue that all sockets share.
        await asyncio.sleep(TRACK_POINT_READ_INTERVAL_SECONDS)


async def _write_messages(websocket: WebSocket, connection: Connection) -> NoReturn:
    while True:
        await websocket.send_text(await connection.unsent_messages.get())


async def _receive_text(websocket: WebSocket) -> str:
    """Return the next text frame. A binary frame becomes an empty, and so invalid, message."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or ""
