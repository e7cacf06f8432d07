import asyncio
import socket
from contextlib import suppress

CHUNK_BYTES = 64 * 1024


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


class TcpProxy:
    """Forwards a loopback port to a target, so that a test can break the network between them."""

    def __init__(self, target_host, target_port):
        self.port = find_free_port()
        self._target = (target_host, target_port)
        self._client_writers = {}

    async def __aenter__(self):
        await self.start_listening()
        return self

    async def __aexit__(self, *_exception):
        await self.stop_listening()

    async def start_listening(self):
        self._server = await asyncio.start_server(self._forward_connection, "127.0.0.1", self.port)

    async def stop_listening(self):
        """Refuse new connections, and drop the open ones."""
        self._server.close()
        while self._client_writers:
            await self.drop_connections()

    async def drop_connections(self):
        """Abort the open connections, and return their count."""
        for writer in self._client_writers.values():
            writer.transport.abort()
        return len(await asyncio.shield(asyncio.gather(*self._client_writers)))

    async def _forward_connection(self, client_reader, client_writer):
        self._client_writers[asyncio.current_task()] = client_writer
        with suppress(OSError):
            target_reader, target_writer = await asyncio.open_connection(*self._target)
            await asyncio.gather(
                _copy_stream(client_reader, target_writer),
                _copy_stream(target_reader, client_writer),
            )
        client_writer.close()
        del self._client_writers[asyncio.current_task()]


async def _copy_stream(reader, writer):
    with suppress(OSError):
        while chunk := await reader.read(CHUNK_BYTES):
            writer.write(chunk)
            await writer.drain()
    writer.close()
