import socket

import pytest

from flipcrate.inboxes.mailboxes.errors import MailboxUnavailableError
from flipcrate.inboxes.mailboxes.imap.addresses import is_public_address, resolve_host


def stub_resolver(monkeypatch, addresses):
    def get_address_info(*args, **options):
        if not addresses:
            raise socket.gaierror
        return [(socket.AF_INET, socket.SOCK_STREAM, 6, "", (address, 0)) for address in addresses]

    monkeypatch.setattr(socket, "getaddrinfo", get_address_info)


@pytest.mark.parametrize(
    "address",
    [
        *["0.0.0.0", "10.0.0.1", "100.64.0.1", "127.0.0.1", "169.254.1.1", "172.16.0.1"],
        *["192.168.1.1", "224.0.0.1", "::", "::1", "fc00::1", "fe80::1", "fec0::1", "ff0e::1"],
        *["::ffff:10.0.0.1", "64:ff9b::a00:1", "2002:a00:1::"],
    ],
)
def test_internal_address_is_not_public(address):
    assert not is_public_address(address)


@pytest.mark.parametrize("address", ["93.184.216.34", "2606:2800:220:1::1"])
def test_internet_address_is_public(address):
    assert is_public_address(address)


def test_resolve_host_drops_private_addresses(monkeypatch):
    stub_resolver(monkeypatch, ["10.0.0.1", "93.184.216.34"])

    assert resolve_host("mail.test") == ["93.184.216.34"]


@pytest.mark.parametrize(
    ("addresses", "expected_code"), [(["10.0.0.1"], "host_not_allowed"), ([], "host_not_found")]
)
def test_resolve_host_refuses_host_without_public_address(monkeypatch, addresses, expected_code):
    stub_resolver(monkeypatch, addresses)

    with pytest.raises(MailboxUnavailableError) as raised:
        resolve_host("mail.test")

    assert (raised.value.code, raised.value.field) == (expected_code, "imap_host")


def test_allowed_host_may_be_private(monkeypatch, settings):
    stub_resolver(monkeypatch, ["10.0.0.1"])
    settings.IMAP_ALLOWED_HOSTS = ["Mail.test"]

    assert resolve_host("mail.test") == ["10.0.0.1"]
