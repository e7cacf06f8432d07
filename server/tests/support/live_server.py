import asyncio
import socket
from contextlib import asynccontextmanager

import uvicorn

from trato.serving import UVICORN_OPTIONS


@asynccontextmanager
async def serve_app(app):
    """Serve `app` and its realtime loops on a free loopback port, and yield the port."""
    context = app.state.context
    config = uvicorn.Config(app, lifespan="off", log_config=None, **UVICORN_OPTIONS)
    server = uvicorn.Server(config)
    with socket.create_server(("127.0.0.1", 0)) as listener:
        async with context.run_background_tasks():
            serving = asyncio.create_task(server.serve([listener]))
            await context.bus.is_listening.wait()
            yield listener.getsockname()[1]
            server.should_exit = True
            await serving
