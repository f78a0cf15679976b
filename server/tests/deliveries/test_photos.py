from io import BytesIO

import pytest
from PIL import ExifTags, Image

from app.core.errors import InvalidFieldError
from app.deliveries.photos import read_photo
from tests.support.client import get_field_errors
from tests.support.orders import create_image, post_photos, upload_photos

TWO_MB = 2_097_152


def create_padded_image(byte_count):
    return create_image().ljust(byte_count, b"\0")


async def test_rotated_photo_is_stored_upright(dealer, order, gateways):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    [key] = await upload_photos(dealer, order, create_image((40, 20), exif=exif))

    assert Image.open(BytesIO(await gateways.media.load_object(key))).size == (20, 40)


async def test_metadata_is_removed(dealer, order, gateways):
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "private"
    photo = create_image(exif=exif, comment="private", xmp=b"private") + b"private"

    [key] = await upload_photos(dealer, order, photo)

    assert b"private" not in await gateways.media.load_object(key)


async def test_three_photos_of_2_mb_are_accepted(dealer, order):
    assert len(await upload_photos(dealer, order, *[create_padded_image(TWO_MB)] * 3)) == 3


@pytest.mark.parametrize(
    ("content", "expected_error"),
    [
        pytest.param(b"", "invalid_photo", id="empty"),
        pytest.param(create_image(image_format="PNG"), "invalid_photo", id="PNG"),
        pytest.param(create_image()[:100], "invalid_photo", id="truncated header"),
        pytest.param(create_image((800, 600))[:2000], "invalid_photo", id="truncated data"),
        pytest.param(create_padded_image(TWO_MB + 1), ("photo_too_large", TWO_MB), id="bytes"),
        pytest.param(create_image((2501, 2000)), ("photo_too_large", 5_000_000), id="pixels"),
    ],
)
async def test_invalid_photo_is_named(dealer, order, content, expected_error):
    response = await post_photos(dealer, order, create_image(), content)

    assert get_field_errors(response) == {"photos.1": expected_error}


@pytest.mark.parametrize(("photo_count", "expected_error"), [(0, "required"), (4, ("too_many", 3))])
async def test_invalid_photo_count_is_named(dealer, order, photo_count, expected_error):
    response = await post_photos(dealer, order, *[create_image()] * photo_count)

    assert get_field_errors(response) == {"photos": expected_error}


async def test_oversized_body_is_refused(dealer, order):
    assert (await post_photos(dealer, order, create_padded_image(7_000_000))).status_code == 413


@pytest.mark.filterwarnings("ignore:::PIL")
@pytest.mark.parametrize("byte", [b"\x00", b"\x02", b"\x1a", b"\xff"])
def test_corrupt_header_gives_a_photo_or_a_field_error(byte):
    exif = Image.Exif()
    exif.update({ExifTags.Base.Orientation: 6, ExifTags.Base.Artist: "artist"})
    photo = create_image(exif=exif)
    outcomes = set()

    for index in range(len(photo)):
        try:
            read_photo(BytesIO(photo[:index] + byte + photo[index + 1 :]), "photos.0")
            outcomes.add("accepted")
        except InvalidFieldError as error:
            outcomes.add(error.response.fields[0].code)

    assert outcomes == {"accepted", "invalid_photo"}
