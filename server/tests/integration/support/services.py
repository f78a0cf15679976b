"""The services that a deployment calls, each on a loopback port of the test process."""

from contextlib import ExitStack, contextmanager

import httpx2
from fastapi import FastAPI, Request
from moto.server import ThreadedMotoServer

from tests.support.settings import PRODUCTION_SETTINGS
from tests.support.smtp import serve_smtp

CLOSED_ACCOUNT_NUMBER = "009999999999"
VOUCHER_CODE = "GIFT-7Q2M-X9KD"


class MailServer:
    """Requires STARTTLS and a password."""

    def __init__(self, port, certificate_authority):
        self.port = port
        self._certificate_authority = certificate_authority
        self._exit_stack = ExitStack()
        self._messages = []

    def start(self):
        server = serve_smtp(self.port, self._certificate_authority)
        self._messages = self._exit_stack.enter_context(server)

    def stop(self):
        self._exit_stack.close()

    def get_latest_code(self, phone):
        messages = [message for message in self._messages if phone in message["To"]]
        return messages[-1].get_content().split()[0]


class MediaServer:
    """moto keeps its objects in this process, so they outlive stop()."""

    def __init__(self, port):
        self.url = f"http://127.0.0.1:{port}"
        self._port = port
        self._bucket_url = f"{self.url}/{PRODUCTION_SETTINGS['s3_bucket']}"
        self._exit_stack = ExitStack()

    def start(self):
        server = ThreadedMotoServer("127.0.0.1", self._port, verbose=False)
        server.start()
        self._exit_stack.callback(server.stop)
        httpx2.put(self._bucket_url).raise_for_status()

    def stop(self):
        self._exit_stack.close()

    def has_object(self, key):
        return f"<Key>{key}</Key>" in httpx2.get(self._bucket_url).raise_for_status().text


@contextmanager
def suspend_server(server):
    server.stop()
    try:
        yield
    finally:
        server.start()


class Providers:
    """A payout provider and a push relay that follow docs/integrations.md."""

    def __init__(self):
        self.payout_requests = []
        self.pushes = []
        # Awaited after a payout is decided and before its response is sent.
        self.before_payout_response = None
        self._payments_by_key = {}
        self.app = FastAPI()
        self.app.post("/payouts")(self._handle_payout)
        self.app.post("/pushes")(self._handle_push)

    def count_payout_requests(self, redemption):
        return sum(body["redemptionId"] == redemption["id"] for body in self.payout_requests)

    def list_paid_amounts(self, redemption):
        return [
            payment["amountPaise"]
            for payment in self._payments_by_key.values()
            if payment["redemptionId"] == redemption["id"]
        ]

    def list_pushes(self, user):
        return [push for push in self.pushes if push["pushToken"] == get_push_token(user)]

    async def _handle_payout(self, request: Request):
        body = await request.json()
        self.payout_requests.append(body)
        if body["details"].get("accountNumber") == CLOSED_ACCOUNT_NUMBER:
            result = {"outcome": "failed", "failureReason": "The account is closed"}
        else:
            self._payments_by_key.setdefault(request.headers["Idempotency-Key"], body)
            result = {"outcome": "paid", "providerRef": "UTR123"}
            if body["kind"] == "voucher":
                result["voucherCode"] = VOUCHER_CODE
        if self.before_payout_response:
            await self.before_payout_response()
        return result

    async def _handle_push(self, request: Request):
        self.pushes.append(await request.json())


def get_push_token(user):
    return f"push-token-{user.user_id}"
