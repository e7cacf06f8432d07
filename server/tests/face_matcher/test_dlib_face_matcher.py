"""Tests of the real matcher. They need dlib, scikit-image and Matplotlib, so only CI runs them.

The two packages ship the public-domain portraits: a NASA astronaut and a US Navy officer.
"""

from importlib.resources import files

import pytest
from PIL import Image, ImageOps

from trato.gateways.dlib_face_matcher import DlibFaceMatcher

FIRST_PORTRAIT = files("skimage") / "data" / "astronaut.png"
SECOND_PORTRAIT = files("matplotlib") / "mpl-data" / "sample_data" / "grace_hopper.jpg"


def load_image(path):
    with Image.open(path) as image:
        return image.convert("RGB")


def build_id_card(portrait_path):
    card = Image.new("RGB", (1200, 760), "#DDE3EE")
    portrait = ImageOps.grayscale(ImageOps.mirror(load_image(portrait_path)))
    card.paste(portrait, (60, 100))
    return card


@pytest.fixture
def compare_images(tmp_path):
    async def compare_saved_images(capture, id_card):
        capture.save(tmp_path / "capture.jpg")
        id_card.save(tmp_path / "id.jpg")
        return await DlibFaceMatcher().compare_faces(tmp_path / "capture.jpg", tmp_path / "id.jpg")

    return compare_saved_images


@pytest.mark.parametrize("degrees", [0, 90, 180, 270])
async def test_same_person_matches_an_id_card_in_any_rotation(compare_images, degrees):
    id_card = build_id_card(FIRST_PORTRAIT).rotate(degrees, expand=True)

    assert await compare_images(load_image(FIRST_PORTRAIT), id_card) == "match"


@pytest.mark.parametrize("degrees", [0, 180])
async def test_different_people_mismatch_upright_or_upside_down(compare_images, degrees):
    capture = load_image(FIRST_PORTRAIT).rotate(degrees)
    id_card = build_id_card(SECOND_PORTRAIT).rotate(degrees)

    assert await compare_images(capture, id_card) == "mismatch"


async def test_image_without_a_face_is_reported(compare_images):
    blank_card = Image.new("RGB", (800, 500), "white")

    assert await compare_images(load_image(FIRST_PORTRAIT), blank_card) == "no_face"


async def test_missing_file_is_reported_as_not_run(tmp_path):
    assert await DlibFaceMatcher().compare_faces(FIRST_PORTRAIT, tmp_path / "id.jpg") == "not_run"
