from datetime import timedelta

from sqlalchemy import update

from tests.factories.files import upload_image
from tests.support.database import execute_statement
from tests.support.responses import get_body
from trato.domain.eligibility import EXPIRING_DOCUMENT_TYPES
from trato.models.documents import Document
from trato.settings import Region

VEHICLE = {
    "kind": "car",
    "make": "Fiat",
    "model": "Cronos",
    "colour": "Grey",
    "plate": "SEF 6789",
    "capacityKg": 300,
}


def build_date(*, days):
    return Region().get_today() + timedelta(days=days)


async def post_document(provider, document_type, **fields):
    body = {"type": document_type, "fileUrl": await upload_image(provider, "document")}
    if document_type in EXPIRING_DOCUMENT_TYPES:
        body["expiresAt"] = str(build_date(days=400))
    return await provider.post("/provider/documents", json={**body, **fields})


async def submit_document(provider, document_type, **fields):
    return get_body(await post_document(provider, document_type, **fields))


async def post_approval(reviewer, document):
    return await reviewer.post(f"/staff/documents/{document['id']}/approve")


async def post_rejection(reviewer, document, reason="The photo is blurred"):
    return await reviewer.post(f"/staff/documents/{document['id']}/reject", json={"reason": reason})


async def post_provider_action(reviewer, provider, action, reason="Repeated complaints"):
    return await reviewer.post(f"/staff/providers/{provider.id}/{action}", json={"reason": reason})


async def put_vehicle(provider, **fields):
    body = {**VEHICLE, "photoUrl": await upload_image(provider, "vehicle"), **fields}
    return await provider.put("/provider/vehicle", json=body)


async def fetch_provider(provider):
    return get_body(await provider.get("/provider"))


async def fetch_checklist_item(provider, document_type):
    checklist = (await fetch_provider(provider))["checklist"]
    return next(item for item in checklist if item["type"] == document_type)


async def set_expiry_date(context, document_type, *, days):
    statement = update(Document).where(Document.type == document_type)
    await execute_statement(context, statement.values(expires_at=build_date(days=days)))
