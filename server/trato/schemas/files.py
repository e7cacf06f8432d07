from trato.schemas.base import OutputModel


class UploadedFile(OutputModel):
    url: str
