"""A loopback TCP proxy that can fail in the two ways a network does."""

import asyncio
from contextlib import asynccontextmanager, contextmanager, suppress

CHUNK_BYTES = 65_536


class Proxy:
    def __init__(self, open_upstream):
        self.open_upstream = open_upstream
        self.port = None
        self.is_accepting = True
        self.is_forwarding = asyncio.Event()
        self.is_forwarding.set()
        self.client_writers = set()

    @contextmanager
    def reset_connections(self):
        """Reset every open and new connection, as a stopped server does."""
        self.is_accepting = False
        for writer in self.client_writers:
            writer.transport.abort()
        try:
            yield
        finally:
            self.is_accepting = True

    @contextmanager
    def stall_connections(self):
        """Keep connections open but forward nothing, as a network partition does."""
        self.is_forwarding.clear()
        try:
            yield
        finally:
            self.is_forwarding.set()

    async def forward_stream(self, reader, writer):
        with suppress(ConnectionError):
            while chunk := await reader.read(CHUNK_BYTES):
                await self.is_forwarding.wait()
                writer.write(chunk)
                await writer.drain()
        await self.is_forwarding.wait()
        writer.close()

    async def handle_connection(self, client_reader, client_writer):
        if not self.is_accepting:
            client_writer.transport.abort()
            return
        self.client_writers.add(client_writer)
        upstream_reader, upstream_writer = await self.open_upstream()
        await asyncio.gather(
            self.forward_stream(client_reader, upstream_writer),
            self.forward_stream(upstream_reader, client_writer),
        )
        self.client_writers.remove(client_writer)


@asynccontextmanager
async def run_proxy(open_upstream):
    proxy = Proxy(open_upstream)
    async with await asyncio.start_server(proxy.handle_connection, "127.0.0.1", 0) as server:
        proxy.port = server.sockets[0].getsockname()[1]
        yield proxy
