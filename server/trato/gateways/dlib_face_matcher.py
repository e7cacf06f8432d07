"""Face matching with dlib. It needs the packages of requirements-face.txt."""

import asyncio
import math
import os
from concurrent.futures import ProcessPoolExecutor
from importlib.util import find_spec
from multiprocessing import get_context, parent_process
from pathlib import Path
from threading import Thread

import dlib
import numpy as np
import structlog
from PIL import Image

from trato.domain.enums import FaceMatch
from trato.domain.face_match import classify_face_distance

MAX_IMAGE_SIDE = 1280
ROTATION_DEGREES = (0, 90, 180, 270)

logger = structlog.get_logger()


class DlibFaceMatcher:
    def __init__(self) -> None:
        self._model_directory = find_model_directory()

    async def compare_faces(self, capture_path: Path, id_path: Path) -> FaceMatch:
        # dlib holds the GIL, so a thread would stall the event loop. The process also returns
        # the models' memory when it exits.
        executor = ProcessPoolExecutor(
            max_workers=1, mp_context=get_context("spawn"), initializer=exit_with_parent
        )
        try:
            distance = await asyncio.get_running_loop().run_in_executor(
                executor, measure_face_distance, self._model_directory, capture_path, id_path
            )
        except (OSError, RuntimeError):
            logger.exception("face_comparison_failed")
            return FaceMatch.NOT_RUN
        finally:
            executor.shutdown(wait=False)
        return classify_face_distance(distance)


class FaceEncoder:
    def __init__(self, model_directory: Path) -> None:
        self._detector = dlib.get_frontal_face_detector()
        # The licence of the 68-point landmark model excludes commercial use.
        self._predictor = dlib.shape_predictor(
            str(model_directory / "shape_predictor_5_face_landmarks.dat")
        )
        self._recognizer = dlib.face_recognition_model_v1(
            str(model_directory / "dlib_face_recognition_resnet_model_v1.dat")
        )

    def encode_face(self, path: Path) -> list[float] | None:
        """Return the descriptor of the most confidently detected face, in any rotation.

        The first detection is not enough: upside-down faces of different people match.
        """
        with Image.open(path) as image:
            image.thumbnail((MAX_IMAGE_SIDE, MAX_IMAGE_SIDE))
            rgb_image = image.convert("RGB")
        detections = []
        for degrees in ROTATION_DEGREES:
            pixels = np.array(rgb_image.rotate(degrees, expand=True))
            boxes, scores, _ = self._detector.run(pixels)
            detections += [(score, box, pixels) for score, box in zip(scores, boxes, strict=True)]
        if not detections:
            return None
        _, box, pixels = max(detections, key=lambda detection: detection[0])
        return list(self._recognizer.compute_face_descriptor(pixels, self._predictor(pixels, box)))


def measure_face_distance(model_directory: Path, *image_paths: Path) -> float | None:
    first, second = map(FaceEncoder(model_directory).encode_face, image_paths)
    return math.dist(first, second) if first and second else None


def exit_with_parent() -> None:
    """End this process when its parent ends. It would otherwise wait forever for another task."""

    def wait_and_exit() -> None:
        if parent := parent_process():
            parent.join()
            os._exit(1)

    Thread(target=wait_and_exit, daemon=True).start()


def find_model_directory() -> Path:
    # Importing the package fails without the obsolete pkg_resources.
    spec = find_spec("face_recognition_models")
    if spec is None or spec.origin is None:
        raise ModuleNotFoundError("face_recognition_models; install requirements-face.txt")
    return Path(spec.origin).parent / "models"
