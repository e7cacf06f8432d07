from io import BytesIO

from PIL import Image

from tests.support.responses import get_body


def build_image(*, size=(40, 30), image_format="JPEG", mode="RGB", **save_options):
    output = BytesIO()
    Image.new(mode, size).save(output, image_format, **save_options)
    return output.getvalue()


async def post_file(client, content, purpose="profile"):
    return await client.post("/files", data={"purpose": purpose}, files={"file": content})


async def upload_image(client, purpose):
    return get_body(await post_file(client, build_image(), purpose))["url"]
