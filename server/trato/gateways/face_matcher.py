from pathlib import Path
from typing import Protocol

from trato.domain.enums import FaceMatch


class FaceMatcher(Protocol):
    async def compare_faces(self, capture_path: Path, id_path: Path) -> FaceMatch:
        """Compare the main face of each image. Return NOT_RUN if the comparison fails."""
