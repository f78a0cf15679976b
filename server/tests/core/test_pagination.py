from base64 import urlsafe_b64encode

import pytest

from tests.support.client import get_field_errors


@pytest.mark.parametrize("path", ["/orders", "/dealers"])
@pytest.mark.parametrize("cursor", ["abc", "कर्सर", urlsafe_b64encode(b"9" * 30).decode()])
async def test_malformed_cursor_is_refused(mistri, path, cursor):
    response = await mistri.get(path, params={"cursor": cursor})

    assert get_field_errors(response) == {"cursor": "invalid"}
