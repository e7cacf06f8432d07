import re
from pathlib import Path

from trato.domain.enums import FaceMatch
from trato.gateways import Gateways
from trato.gateways.file_storage import FileStorage


class FakeSmsGateway:
    """Records the latest text to each phone number."""

    def __init__(self, *, prints_texts: bool = False) -> None:
        self.latest_texts: dict[str, str] = {}
        self._prints_texts = prints_texts

    async def send_text(self, phone: str, text: str) -> None:
        self.latest_texts[phone] = text
        if self._prints_texts:
            print(f"SMS to {phone}: {text}", flush=True)

    def get_latest_code(self, phone: str) -> str:
        return re.findall(r"\d{6}", self.latest_texts[phone])[0]


class FakeFaceMatcher:
    async def compare_faces(self, _capture_path: Path, _id_path: Path) -> FaceMatch:
        return FaceMatch.NOT_RUN


def build_fake_gateways(sms: FakeSmsGateway, upload_directory: Path) -> Gateways:
    return Gateways(
        sms=sms, file_storage=FileStorage(upload_directory), face_matcher=FakeFaceMatcher()
    )
