from datetime import timedelta
from uuid import UUID

import pytest

from tests.factories.files import upload_image
from tests.factories.marketplace import build_track_point, create_job, post_track_points
from tests.factories.safety import post_message
from tests.factories.verification import post_approval, post_rejection, submit_document
from tests.support.database import count_rows, run_task
from tests.support.responses import get_body
from trato.models.auth import AuthSession, OneTimeCode
from trato.models.events import Event
from trato.models.messages import Message
from trato.models.rate_limits import RateLimitCounter
from trato.models.track_points import TrackPoint
from trato.services import retention

around_the_deadline = pytest.mark.parametrize(
    ("offset", "is_kept"),
    [(timedelta(minutes=-1), True), (timedelta(minutes=1), False)],
    ids=["before", "after"],
)


@pytest.fixture
async def job(customer, provider):
    return await create_job(customer, provider)


@pytest.fixture
async def expiring_rows(anonymous, customer, provider, job):
    get_body(await post_message(customer, job))
    get_body(await post_track_points(provider, build_track_point(distance_km=1)))
    get_body(await anonymous.post("/auth/code", json={"phone": customer.phone}))


@pytest.fixture
def is_file_kept(context, clock):
    async def check_file(url, *, after):
        clock.shift(after)
        await run_task(context, "delete-expired-files")
        return context.gateways.file_storage.get_path(UUID(url.removeprefix("/files/"))).exists()

    return check_file


@around_the_deadline
@pytest.mark.parametrize(
    ("model", "period"),
    [
        (Event, timedelta(days=7)),
        (TrackPoint, timedelta(days=90)),
        (Message, timedelta(days=90)),
        (AuthSession, timedelta(days=90)),
        (OneTimeCode, timedelta(days=1, minutes=5)),
        (RateLimitCounter, timedelta(hours=1)),
    ],
)
@pytest.mark.usefixtures("expiring_rows")
async def test_rows_are_deleted_after_their_period(context, clock, model, period, offset, is_kept):
    clock.shift(period + offset)

    await run_task(context, "delete-expired-rows")

    assert (await count_rows(context, model) > 0) is is_kept


async def test_one_transaction_deletes_one_batch(context, clock, provider, job, monkeypatch):
    monkeypatch.setattr(retention, "DELETION_BATCH_SIZE", 2)
    points = [build_track_point(distance_km=1, seconds=-index) for index in range(5)]
    get_body(await post_track_points(provider, *points))
    clock.shift(timedelta(days=91))

    async with context.transactions.open_session() as session:
        await retention.delete_expired_rows(session)

    assert await count_rows(context, TrackPoint) == 3


@around_the_deadline
async def test_unattached_upload_is_deleted_after_7_days(customer, is_file_kept, offset, is_kept):
    url = await upload_image(customer, "shipment")

    assert await is_file_kept(url, after=timedelta(days=7) + offset) is is_kept


@around_the_deadline
async def test_rejected_document_file_is_deleted_after_30_days(
    applicant, reviewer, is_file_kept, offset, is_kept
):
    document = await submit_document(applicant, "id_back")

    get_body(await post_rejection(reviewer, document))

    assert await is_file_kept(document["fileUrl"], after=timedelta(days=30) + offset) is is_kept


@around_the_deadline
async def test_replaced_document_file_is_deleted_after_30_days(
    applicant, reviewer, is_file_kept, offset, is_kept
):
    document = await submit_document(applicant, "insurance")
    get_body(await post_approval(reviewer, document))

    get_body(await post_approval(reviewer, await submit_document(applicant, "insurance")))

    assert await is_file_kept(document["fileUrl"], after=timedelta(days=30) + offset) is is_kept


@around_the_deadline
async def test_chat_image_is_deleted_after_90_days(customer, job, is_file_kept, offset, is_kept):
    url = await upload_image(customer, "chat")

    get_body(await post_message(customer, job, imageUrl=url))

    assert await is_file_kept(url, after=timedelta(days=90) + offset) is is_kept


async def test_attached_file_is_kept(customer, is_file_kept):
    url = await upload_image(customer, "profile")

    get_body(await customer.patch("/me", json={"photoUrl": url}))

    assert await is_file_kept(url, after=timedelta(days=365))
