"""Loopback ports, and a TCP proxy that slows down or breaks a connection."""

import math
import socket
import time
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from queue import Queue
from socketserver import BaseRequestHandler, ThreadingTCPServer
from threading import Thread

LOOPBACK_ADDRESS = "127.0.0.1"
CHUNK_BYTES = 64 * 1024


def find_free_port():
    with reserve_closed_port() as port:
        return port


@contextmanager
def reserve_closed_port():
    """Yield a port that refuses connections, and that no other process can take meanwhile."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind((LOOPBACK_ADDRESS, 0))
        yield reserved_socket.getsockname()[1]


def is_listening(port):
    with socket.socket() as probe:
        return probe.connect_ex((LOOPBACK_ADDRESS, port)) == 0


@dataclass
class Link:
    """The behavior of each direction of each proxied connection. It may change at any time."""

    port: int = 0
    round_trip_seconds: float = 0
    bytes_per_second: float = math.inf
    cut_after_bytes: float = math.inf
    stall_after_bytes: float = math.inf


class ProxyHandler(BaseRequestHandler):
    def handle(self):
        link = self.server.link
        with socket.create_connection((LOOPBACK_ADDRESS, self.server.target_port)) as target:
            Thread(target=forward_bytes, args=(self.request, target, link), daemon=True).start()
            forward_bytes(target, self.request, link)


def forward_bytes(source, destination, link):
    chunks = Queue()
    Thread(target=receive_chunks, args=(source, chunks, link), daemon=True).start()
    byte_count = 0
    with suppress(OSError):
        destination.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        for chunk, arrives_at in iter(chunks.get, None):
            byte_count += len(chunk)
            if byte_count > link.cut_after_bytes:
                break
            if byte_count <= link.stall_after_bytes:
                time.sleep(max(0, arrives_at - time.monotonic()))
                destination.sendall(chunk)
        destination.shutdown(socket.SHUT_RDWR)


def receive_chunks(source, chunks, link):
    sent_at = 0
    with suppress(OSError):
        while chunk := source.recv(CHUNK_BYTES):
            sent_at = max(sent_at, time.monotonic()) + len(chunk) / link.bytes_per_second
            chunks.put((chunk, sent_at + link.round_trip_seconds / 2))
    chunks.put(None)


@contextmanager
def run_proxy(target_port, **link_options):
    """Yield the Link whose `port` leads to `target_port`."""
    with ThreadingTCPServer((LOOPBACK_ADDRESS, 0), ProxyHandler) as server:
        server.daemon_threads = True
        server.target_port = target_port
        server.link = Link(port=server.server_address[1], **link_options)
        Thread(target=server.serve_forever, args=(0.05,), daemon=True).start()
        try:
            yield server.link
        finally:
            server.shutdown()
