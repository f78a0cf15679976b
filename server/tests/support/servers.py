import asyncio
import socket
from contextlib import asynccontextmanager

import uvicorn


@asynccontextmanager
async def serve_app(app):
    """Serve an ASGI app on a free loopback port, and yield its base URL."""
    server = uvicorn.Server(uvicorn.Config(app, log_config=None))
    # The socket listens at once, so a client that connects during start-up waits in its backlog.
    with socket.create_server(("127.0.0.1", 0)) as listening_socket:
        task = asyncio.create_task(server.serve([listening_socket]))
        try:
            yield f"http://127.0.0.1:{listening_socket.getsockname()[1]}"
        finally:
            server.should_exit = True
            await task
