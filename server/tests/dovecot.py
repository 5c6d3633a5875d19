"""A real IMAP server on loopback, for tests and benchmarks."""

import grp
import os
import pwd
import shutil
import ssl
import subprocess
import tempfile
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path
from string import Template
from uuid import uuid4

import pytest
from imapclient import IMAPClient

from flipcrate.inboxes.mailboxes.base import MailboxAccount
from tests.network import find_free_port, is_listening
from tests.polling import wait_until

HOST = "localhost"
DOVECOT_PATH = shutil.which("dovecot") or shutil.which("dovecot", path="/usr/sbin")


@dataclass(frozen=True)
class Dovecot:
    directory: Path
    port: int
    starttls_port: int

    @property
    def ca_file(self):
        return str(self.directory / "cert.pem")

    def create_user(self, address=None, password="app-password"):
        address = address or f"{uuid4().hex}@example.com"
        escaped_address = address.replace("\\", "\\\\")
        password_file = self.directory / "passwords" / address
        password_file.write_text(f"{escaped_address}:{{PLAIN}}{password}\n")
        account = MailboxAccount(
            address=address, secret=password, imap_host=HOST, imap_port=self.port
        )
        return ImapUser(server=self, account=account)

    def allow_connections(self, settings):
        settings.IMAP_ALLOWED_HOSTS = [HOST]
        settings.IMAP_CA_FILE = self.ca_file


@dataclass(frozen=True)
class ImapUser:
    server: Dovecot
    account: MailboxAccount

    def open_client(self):
        """Sign in as the user's own mail program, which may write."""
        context = ssl.create_default_context(cafile=self.server.ca_file)
        client = IMAPClient(HOST, port=self.server.port, ssl_context=context)
        client.plain_login(self.account.address, self.account.secret)
        return client

    def append_message(self, raw_message, folder="INBOX", received_at=None):
        self.append_messages([raw_message], folder, received_at)

    def append_messages(self, raw_messages, folder="INBOX", received_at=None):
        with self.open_client() as client:
            if not client.folder_exists(folder):
                client.create_folder(folder)
            client.multiappend(
                folder, [build_append_entry(raw, received_at) for raw in raw_messages]
            )


def build_append_entry(raw_message, received_at):
    return {"msg": raw_message, "date": received_at} if received_at else raw_message


def get_process_owner():
    """Dovecot refuses to handle mail as root."""
    return pwd.getpwnam("nobody") if os.getuid() == 0 else pwd.getpwuid(os.getuid())


def transfer_ownership(directory):
    owner = get_process_owner()
    for path in [directory, *directory.rglob("*")]:
        os.chown(path, owner.pw_uid, owner.pw_gid)


def write_server_files(server, extra_capabilities):
    owner = get_process_owner()
    configuration = Template(Path(__file__).with_suffix(".conf").read_text()).substitute(
        directory=server.directory,
        user=owner.pw_name,
        group=grp.getgrgid(owner.pw_gid).gr_name,
        port=server.port,
        starttls_port=server.starttls_port,
        capabilities=f"+{extra_capabilities}" if extra_capabilities else "",
    )
    (server.directory / "dovecot.conf").write_text(configuration)
    (server.directory / "passwords").mkdir()
    certificate_command = (
        "openssl req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -days 2"
        f" -subj /CN={HOST} -addext subjectAltName=DNS:{HOST} -keyout key.pem -out cert.pem"
    )
    subprocess.run(
        certificate_command.split(), cwd=server.directory, check=True, capture_output=True
    )
    transfer_ownership(server.directory)


@contextmanager
def run_dovecot(extra_capabilities=""):
    if not DOVECOT_PATH:
        report = pytest.fail if os.environ.get("CI") else pytest.skip
        report("Dovecot is not installed")
    owner = get_process_owner()
    # A short path, because Dovecot's Unix sockets live below it.
    with tempfile.TemporaryDirectory(
        prefix="dovecot-", dir="/tmp", ignore_cleanup_errors=True
    ) as path:
        server = Dovecot(Path(path), port=find_free_port(), starttls_port=find_free_port())
        write_server_files(server, extra_capabilities)
        command = [DOVECOT_PATH, "-F", "-c", server.directory / "dovecot.conf"]
        with subprocess.Popen(command, user=owner.pw_uid, group=owner.pw_gid, cwd=path) as process:
            try:
                wait_until(lambda: is_listening(server.port))
                yield server
            finally:
                process.terminate()


@pytest.fixture(scope="session")
def dovecot():
    with run_dovecot() as server:
        yield server


@pytest.fixture
def imap_user(dovecot, settings):
    dovecot.allow_connections(settings)
    return dovecot.create_user()
