import asyncio
from datetime import timedelta
from unittest.mock import AsyncMock

from tests.factories.marketplace import fetch_events
from tests.factories.verification import (
    build_date,
    fetch_checklist_item,
    post_approval,
    post_rejection,
    submit_document,
)
from tests.support.database import run_task
from tests.support.responses import get_body, get_error, get_items
from trato.domain.enums import DocumentType, FaceMatch


async def fetch_staff_view(reviewer, provider):
    return get_body(await reviewer.get(f"/staff/providers/{provider.id}"))


async def test_queue_lists_the_oldest_document_first(applicant, reviewer):
    for document_type in ("insurance", "id_front", "licence"):
        await submit_document(applicant, document_type)

    queue = get_items(await reviewer.get("/staff/documents?status=pending"))

    assert [document["type"] for document in queue] == ["insurance", "id_front", "licence"]


async def test_last_approval_tells_the_provider_that_they_are_verified(clients, reviewer):
    document_types = set(DocumentType) - {DocumentType.INSURANCE}
    provider = await clients.create_offline_provider(document_types=document_types)

    await post_approval(reviewer, await submit_document(provider, "insurance"))

    assert (await fetch_events(provider, "provider.update"))[-1]["status"] == "verified"


async def test_provider_reads_the_rejection_reason(applicant, reviewer):
    await post_rejection(reviewer, await submit_document(applicant, "id_back"), "Corner cut off")

    item = await fetch_checklist_item(applicant, "id_back")

    assert item["submission"]["rejectReason"] == "Corner cut off"


async def test_rejection_requires_a_reason(applicant, reviewer):
    response = await post_rejection(reviewer, await submit_document(applicant, "id_back"), " ")

    assert get_error(response) == (422, "invalid_input")


async def test_second_of_two_concurrent_reviewers_is_told(applicant, reviewer, clients):
    document = await submit_document(applicant, "id_front")
    other_reviewer = await clients.create_reviewer()

    responses = await asyncio.gather(
        post_approval(reviewer, document), post_rejection(other_reviewer, document)
    )

    assert set(map(get_error, responses)) == {(200, None), (409, "already_decided")}


async def test_replaced_document_cannot_be_approved(applicant, reviewer):
    document = await submit_document(applicant, "id_front")
    await submit_document(applicant, "id_front")

    assert get_error(await post_approval(reviewer, document)) == (409, "already_decided")


async def test_document_that_expired_in_the_queue_cannot_be_approved(applicant, reviewer, clock):
    document = await submit_document(applicant, "insurance", expiresAt=str(build_date(days=1)))

    clock.shift(timedelta(days=2))

    assert get_error(await post_approval(reviewer, document)) == (422, "document_expired")


async def test_reviewer_cannot_review_their_own_document(clients):
    reviewer = await clients.create_offline_provider(is_reviewer=True)

    response = await post_approval(reviewer, await submit_document(reviewer, "insurance"))

    assert get_error(response) == (403, "self_review")


async def test_decision_records_reviewer_and_reason(applicant, reviewer):
    await post_rejection(reviewer, await submit_document(applicant, "id_back"), "Corner cut off")

    (action,) = (await fetch_staff_view(reviewer, applicant))["actions"]

    assert (action["reviewer"]["id"], action["reason"]) == (reviewer.id, "Corner cut off")


async def test_task_compares_the_capture_with_the_id_front(applicant, context, replace_gateways):
    face_matcher = AsyncMock(**{"compare_faces.return_value": FaceMatch.MATCH})
    replace_gateways(face_matcher=face_matcher)
    documents = [await submit_document(applicant, name) for name in ("face", "id_front")]

    await run_task(context, "compare-faces")

    compared_urls = [f"/files/{path.stem}" for path in face_matcher.compare_faces.await_args.args]
    assert compared_urls == [document["fileUrl"] for document in documents]


async def test_reviewer_sees_the_face_match_once_the_task_has_run(applicant, reviewer, context):
    for document_type in ("id_front", "face"):
        await submit_document(applicant, document_type)
    queued_result = (await fetch_staff_view(reviewer, applicant))["faceMatch"]

    await run_task(context, "compare-faces")

    result = (await fetch_staff_view(reviewer, applicant))["faceMatch"]
    assert (queued_result, result) == (None, "not_run")
