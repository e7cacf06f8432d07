import re
from pathlib import Path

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


def build_fake_gateways(sms: FakeSmsGateway, upload_directory: Path) -> Gateways:
    return Gateways(sms=sms, file_storage=FileStorage(upload_directory))
