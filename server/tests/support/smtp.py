import ssl
from contextlib import contextmanager
from email import message_from_bytes, policy
from types import SimpleNamespace

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult


@contextmanager
def serve_smtp(port, certificate_authority=None, password=b"smtp-password"):
    """Yield the list of received messages. Without an authority, the server offers no TLS."""
    messages = []

    async def store_message(server, session, envelope):
        if not session.authenticated:
            return "530 Authentication required"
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
