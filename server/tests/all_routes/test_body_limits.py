import pytest

from tests.support.operations import JSON_HEADERS, JSON_OPERATIONS


class OversizedBody:
    """A 100 MB request body that counts the bytes which the server reads."""

    CHUNK = b" " * 16 * 1024

    def __init__(self, prefix=b""):
        self.read_byte_count = 0
        self._prefix = prefix

    async def __aiter__(self):
        yield self._prefix
        while self.read_byte_count < 100 * 1024 * 1024:
            self.read_byte_count += len(self.CHUNK)
            yield self.CHUNK


@pytest.mark.parametrize("operation", JSON_OPERATIONS)
async def test_streamed_json_is_refused_at_the_first_chunk_past_64_kb(valid_request):
    body = OversizedBody()

    response = await valid_request.send(content=body, headers=JSON_HEADERS)

    assert (response.status_code, body.read_byte_count) == (413, 80 * 1024)


@pytest.mark.parametrize("operation", ["POST /pods/{order_id}/photos"])
async def test_streamed_upload_is_refused_past_the_size_of_three_photos(valid_request):
    part_header = b'--b\r\nContent-Disposition: form-data; name="photos"; filename="a"\r\n\r\n'
    body = OversizedBody(part_header)
    headers = {"Content-Type": "multipart/form-data; boundary=b"}

    response = await valid_request.send(content=body, headers=headers)

    assert (response.status_code, body.read_byte_count) == (413, 6 * 1024 * 1024 + 64 * 1024)


async def test_body_with_an_oversized_content_length_is_not_read(client):
    body = OversizedBody()
    headers = JSON_HEADERS | {"Content-Length": str(100 * 1024 * 1024)}

    response = await client.post("/auth/code", content=body, headers=headers)

    assert (response.status_code, body.read_byte_count) == (413, 0)
