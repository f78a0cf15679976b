import socket
import ssl
from contextlib import contextmanager
from email import message_from_bytes, policy
from types import SimpleNamespace

import pytest
import trustme
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult

from app.auth.messages import build_code_message
from app.core.settings import ProductionSettings
from app.gateways.mail import MailDeliveryError, SmtpMailGateway
from app.users.models import Language
from tests.support.settings import PRODUCTION_SETTINGS


@contextmanager
def serve_smtp(port, certificate_authority=None, password=b"smtp-password"):
    """Yield the list of received messages. Without an authority, the server offers no TLS."""
    messages = []

    async def store_message(server, session, envelope):
        messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"

    def check_password(server, session, envelope, mechanism, credentials):
        return AuthResult(success=credentials.password == password, handled=False)

    tls_context = None
    if certificate_authority:
        tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
        certificate_authority.issue_cert("127.0.0.1").configure_cert(tls_context)
    controller = Controller(
        SimpleNamespace(handle_DATA=store_message),
        hostname="127.0.0.1",
        port=port,
        tls_context=tls_context,
        authenticator=check_password,
        auth_require_tls=False,
    )
    controller.start()
    try:
        yield messages
    finally:
        controller.stop()


@pytest.fixture
def trusted_authority(monkeypatch):
    authority = trustme.CA()
    with authority.cert_pem.tempfile() as path:
        monkeypatch.setenv("SSL_CERT_FILE", path)
        yield authority


async def send_code(port, **gateway_options):
    settings = ProductionSettings(**PRODUCTION_SETTINGS, smtp_port=port)
    message = build_code_message(settings, "+919123456789", "047593", Language.HI)
    await SmtpMailGateway(settings, **gateway_options).send_message(message)


async def test_hindi_message_arrives_over_tls(unused_tcp_port, trusted_authority):
    with serve_smtp(unused_tcp_port, trusted_authority) as messages:
        await send_code(unused_tcp_port)

    assert messages[0].get_content().startswith("047593 आपका")


async def test_required_headers_are_added(unused_tcp_port, trusted_authority):
    with serve_smtp(unused_tcp_port, trusted_authority) as messages:
        await send_code(unused_tcp_port)

    assert {"From", "Date", "Message-ID"} <= set(messages[0])


async def test_server_without_tls_is_refused(unused_tcp_port):
    with serve_smtp(unused_tcp_port), pytest.raises(MailDeliveryError, match="STARTTLS"):
        await send_code(unused_tcp_port)


async def test_rejected_password_raises(unused_tcp_port, trusted_authority):
    with (
        serve_smtp(unused_tcp_port, trusted_authority, password=b"other"),
        pytest.raises(MailDeliveryError, match="Authentication"),
    ):
        await send_code(unused_tcp_port)


async def test_hanging_server_times_out(unused_tcp_port):
    with (
        socket.create_server(("127.0.0.1", unused_tcp_port)),
        pytest.raises(MailDeliveryError, match="Timeout"),
    ):
        await send_code(unused_tcp_port, timeout_seconds=0.2)
