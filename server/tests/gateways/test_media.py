import asyncio
import socket

import httpx2
import pytest
from moto.server import ThreadedMotoServer

from app.core.settings import ProductionSettings
from app.gateways.media import MediaStoreUnavailableError, S3MediaStore
from tests.support.settings import PRODUCTION_SETTINGS


def create_store(endpoint_url, bucket="photos", **store_options):
    overrides = {"s3_endpoint_url": endpoint_url, "s3_bucket": bucket}
    return S3MediaStore(ProductionSettings(**PRODUCTION_SETTINGS | overrides), **store_options)


@pytest.fixture(scope="module")
def s3_url():
    server = ThreadedMotoServer("127.0.0.1", port=0, verbose=False)
    server.start()
    host, port = server.get_host_and_port()
    httpx2.put(f"http://{host}:{port}/photos").raise_for_status()
    yield f"http://{host}:{port}"
    server.stop()


async def test_saved_object_can_be_loaded(s3_url):
    store = create_store(s3_url)

    await store.save_object("saved.jpg", b"content")

    assert await store.load_object("saved.jpg") == b"content"


async def test_deleted_object_loads_as_none(s3_url):
    store = create_store(s3_url)
    await store.save_object("deleted.jpg", b"content")

    await store.delete_object("deleted.jpg")

    assert await store.load_object("deleted.jpg") is None


async def test_missing_bucket_is_unavailable(s3_url):
    with pytest.raises(MediaStoreUnavailableError):
        await create_store(s3_url, bucket="absent").load_object("photo.jpg")


async def test_refused_connection_is_unavailable(unused_tcp_port):
    with pytest.raises(MediaStoreUnavailableError):
        await create_store(f"http://127.0.0.1:{unused_tcp_port}").save_object("photo.jpg", b"")


@pytest.fixture
def hanging_url():
    with socket.create_server(("127.0.0.1", 0)) as listening_socket:
        yield f"http://127.0.0.1:{listening_socket.getsockname()[1]}"


async def test_hanging_store_times_out(hanging_url):
    with pytest.raises(MediaStoreUnavailableError) as error_info:
        await create_store(hanging_url, timeout_seconds=0.2).load_object("photo.jpg")

    assert isinstance(error_info.value.__cause__, TimeoutError)


async def test_hanging_store_leaves_the_default_executor_free(hanging_url):
    store = create_store(hanging_url)
    # The default executor has at most 32 threads.
    loads = [asyncio.create_task(store.load_object("photo.jpg")) for _ in range(32)]
    other_call = asyncio.create_task(asyncio.to_thread(socket.gethostname))

    done, pending = await asyncio.wait([*loads, other_call], return_when=asyncio.FIRST_COMPLETED)
    for task in pending:
        task.cancel()

    assert done == {other_call}
