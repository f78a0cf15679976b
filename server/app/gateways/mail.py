import asyncio
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from typing import Protocol

import aiosmtplib

from app.core.settings import ProductionSettings


class MailDeliveryError(Exception):
    """The mail server did not accept the message."""


class MailGateway(Protocol):
    async def send_message(self, message: EmailMessage) -> None: ...


class SmtpMailGateway:
    def __init__(self, settings: ProductionSettings, timeout_seconds: float = 10) -> None:
        self._settings = settings
        self._timeout_seconds = timeout_seconds

    async def send_message(self, message: EmailMessage) -> None:
        settings = self._settings
        sender_domain = parseaddr(settings.smtp_sender)[1].rpartition("@")[2]
        message["From"] = settings.smtp_sender
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=sender_domain)
        try:
            async with asyncio.timeout(self._timeout_seconds):
                await aiosmtplib.send(
                    message,
                    hostname=settings.smtp_host,
                    port=settings.smtp_port,
                    username=settings.smtp_username,
                    password=settings.smtp_password.get_secret_value(),
                    use_tls=settings.smtp_security == "tls",
                    start_tls=settings.smtp_security == "starttls",
                )
        except (aiosmtplib.SMTPException, OSError) as error:
            raise MailDeliveryError(repr(error)) from error
