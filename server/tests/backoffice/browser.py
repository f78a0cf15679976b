from dataclasses import dataclass

import httpx2
from bs4 import BeautifulSoup

PASSWORD = "correct horse battery"


def parse_html(response):
    return BeautifulSoup(response.text, "html.parser")


def list_texts(response, selector):
    return [" ".join(node.get_text().split()) for node in parse_html(response).select(selector)]


def get_text(response, selector="body"):
    return list_texts(response, selector)[0]


def get_link(response, selector):
    return response.url.join(parse_html(response).select_one(selector)["href"])


@dataclass
class Form:
    browser: httpx2.AsyncClient
    url: httpx2.URL
    hidden_values: dict

    async def submit(self, **values):
        return await self.browser.post(self.url, data=self.hidden_values | values)


class Browser(httpx2.AsyncClient):
    """Keeps cookies and follows redirects. Paths are relative to /backoffice."""

    def __init__(self, app, **transport_options):
        super().__init__(
            transport=httpx2.ASGITransport(app, **transport_options),
            base_url="https://api.test/backoffice",
            follow_redirects=True,
        )

    async def open_form(self, path, name):
        return await self.select_form(path, f"form:has([name=form_name][value={name}])")

    async def select_form(self, path, selector):
        response = await self.get(path)
        form = parse_html(response).select_one(selector)
        hidden_values = {field["name"]: field["value"] for field in form.select("[type=hidden]")}
        return Form(self, response.url.join(form.get("action", "")), hidden_values)

    async def submit_form(self, path, name, **values):
        form = await self.open_form(path, name)
        return await form.submit(**{"reason": "Checked", **values})

    async def sign_in(self, username, password=PASSWORD, path="/sign-in"):
        form = await self.select_form(path, "form")
        return await form.submit(username=username, password=password)

    async def is_signed_in(self):
        return (await self.get("/")).url.path == "/backoffice/"
