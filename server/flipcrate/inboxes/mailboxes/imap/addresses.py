"""Keeps a user-supplied IMAP host from reaching the server's own network."""

import socket
from ipaddress import IPv6Address, IPv6Network, ip_address

from django.conf import settings

from flipcrate.inboxes.mailboxes.errors import MailboxUnavailableError

IPV6_GLOBAL_UNICAST = IPv6Network("2000::/3")


def resolve_host(host: str) -> list[str]:
    """Return the public IP addresses of `host`, or all of them if IMAP_ALLOWED_HOSTS lists it."""
    try:
        records = socket.getaddrinfo(host, None, type=socket.SOCK_STREAM)
    except socket.gaierror as error:
        raise MailboxUnavailableError(
            f"We couldn’t find a server named {host}. Check the spelling.",
            code="host_not_found",
            field="imap_host",
        ) from error
    addresses = [str(socket_address[0]) for *_, socket_address in records]
    if host in map(str.lower, settings.IMAP_ALLOWED_HOSTS):
        return addresses
    public_addresses = [address for address in addresses if is_public_address(address)]
    if not public_addresses:
        raise MailboxUnavailableError(
            f"{host} is on a private network. Enter your provider’s public mail server.",
            code="host_not_allowed",
            field="imap_host",
        )
    return public_addresses


def is_public_address(text: str) -> bool:
    address = ip_address(text)
    # IPv4-mapped, NAT64 and 6to4 addresses can wrap a private IPv4 address.
    if isinstance(address, IPv6Address) and (
        address not in IPV6_GLOBAL_UNICAST or address.sixtofour
    ):
        return False
    return address.is_global and not address.is_multicast
