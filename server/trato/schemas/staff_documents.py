from trato.domain.enums import DocumentStatus
from trato.schemas.base import Page
from trato.schemas.documents import DocumentDetail
from trato.schemas.pagination import PageQuery
from trato.schemas.staff import StaffUser


class StaffDocumentQuery(PageQuery):
    status: DocumentStatus = DocumentStatus.PENDING


class StaffDocument(DocumentDetail):
    provider: StaffUser


class StaffDocumentPage(Page[StaffDocument]):
    pass
