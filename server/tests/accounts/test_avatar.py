import io

import pytest
from PIL import ExifTags, Image

from turnout.middleware import MAX_AVATAR_BYTES


def encode_image(image, image_format="JPEG", **options):
    output = io.BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


PHOTO = encode_image(Image.linear_gradient("L").resize((900, 600)))


async def upload_avatar(client, player, content):
    files = {"file": ("photo.jpg", content, "image/jpeg")}
    return await client.put("/me/avatar", files=files, headers=player.headers)


async def download_avatar(client, upload_response):
    response = await client.get(upload_response.json()["avatarUrl"])
    return Image.open(io.BytesIO(response.content))


@pytest.mark.parametrize(
    ("image_format", "mode"),
    [("JPEG", "RGB"), ("JPEG", "CMYK"), ("PNG", "RGBA"), ("PNG", "P"), ("WEBP", "RGB")],
)
async def test_upload_is_stored_as_512_px_jpeg(client, player, image_format, mode):
    content = encode_image(Image.new(mode, (900, 300)), image_format)

    avatar = await download_avatar(client, await upload_avatar(client, player, content))

    assert (avatar.format, avatar.size) == ("JPEG", (512, 512))


@pytest.mark.parametrize(
    "grey_image",
    [Image.new("I;16", (1024, 1024), 0x8000), Image.new("L", (1024, 1024), 0x80).convert("1")],
    ids=["16-bit", "1-bit"],
)
async def test_png_of_any_bit_depth_keeps_its_brightness(client, player, grey_image):
    content = encode_image(grey_image, "PNG")

    avatar = await download_avatar(client, await upload_avatar(client, player, content))

    assert avatar.convert("L").getpixel((256, 256)) == pytest.approx(0x80, abs=8)


async def test_upload_is_rotated_upright(client, player):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 3
    content = encode_image(Image.linear_gradient("L"), exif=exif)

    avatar = await download_avatar(client, await upload_avatar(client, player, content))

    assert avatar.getpixel((256, 10)) > avatar.getpixel((256, 500))


async def test_upload_with_malformed_exif_tag_is_rotated_upright(client, player):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 3
    exif[ExifTags.Base.Artist] = "Mira"
    # Gives a numeric tag a text value, as some cameras do.
    malformed_exif = exif.tobytes().replace(
        ExifTags.Base.Artist.to_bytes(2), ExifTags.Base.TileWidth.to_bytes(2)
    )
    content = encode_image(Image.linear_gradient("L"), exif=malformed_exif)

    avatar = await download_avatar(client, await upload_avatar(client, player, content))

    assert avatar.getpixel((256, 10)) > avatar.getpixel((256, 500))


async def test_metadata_is_removed(client, player):
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "Mira"
    content = encode_image(Image.new("RGB", (600, 600)), exif=exif, comment="At home")

    avatar = await download_avatar(client, await upload_avatar(client, player, content))

    assert avatar.info.keys().isdisjoint({"exif", "comment"})


@pytest.mark.parametrize(
    ("build_content", "expected_status", "expected_code"),
    [
        (lambda: b"not an image", 422, "invalid_image"),
        (lambda: b"", 422, "invalid_image"),
        (lambda: PHOTO[: len(PHOTO) // 2], 422, "invalid_image"),
        (lambda: bytes(MAX_AVATAR_BYTES + 1), 413, "payload_too_large"),
        (lambda: bytes(MAX_AVATAR_BYTES * 2), 413, "payload_too_large"),
        (lambda: encode_image(Image.new("1", (7100, 7100)), "PNG"), 413, "image_too_large"),
    ],
    ids=["text", "empty", "truncated", "one byte over", "20 MB", "over 50 megapixels"],
)
async def test_rejected_upload_keeps_old_avatar(
    client, player, build_content, expected_status, expected_code
):
    old_url = (await upload_avatar(client, player, PHOTO)).json()["avatarUrl"]

    response = await upload_avatar(client, player, build_content())

    assert (response.status_code, response.json()["code"]) == (expected_status, expected_code)
    assert (await client.get("/me", headers=player.headers)).json()["avatarUrl"] == old_url
    assert (await client.get(old_url)).status_code == 200


async def test_avatar_may_be_cached(client, player):
    url = (await upload_avatar(client, player, PHOTO)).json()["avatarUrl"]

    response = await client.get(url)

    assert response.headers["Cache-Control"] == "private, max-age=604800, immutable"


async def test_replacing_avatar_deletes_old_image(client, player):
    old_url = (await upload_avatar(client, player, PHOTO)).json()["avatarUrl"]

    response = await upload_avatar(client, player, PHOTO)

    assert (await client.get(response.json()["avatarUrl"])).status_code == 200
    assert (await client.get(old_url)).status_code == 404


async def test_removing_avatar_deletes_image(client, player):
    old_url = (await upload_avatar(client, player, PHOTO)).json()["avatarUrl"]

    response = await client.delete("/me/avatar", headers=player.headers)

    assert response.json()["avatarUrl"] is None
    assert (await client.get(old_url)).status_code == 404
