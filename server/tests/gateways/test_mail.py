import socket

import pytest
import trustme

from app.auth.messages import build_code_message
from app.core.settings import ProductionSettings
from app.gateways.mail import MailDeliveryError, SmtpMailGateway
from app.users.models import Language
from tests.support.settings import PRODUCTION_SETTINGS
from tests.support.smtp import serve_smtp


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
