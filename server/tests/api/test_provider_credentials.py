from tests.factories.marketplace import PARCEL, create_job, post_job_action
from tests.support.responses import get_body
from trato.domain.eligibility import BASE_DOCUMENT_TYPES


async def fetch_credentials(customer, job):
    return get_body(await customer.get(f"/offers/{job['offerId']}/provider"))


async def test_credentials_list_only_passed_checks(customer, clients):
    courier = await clients.create_provider(document_types=BASE_DOCUMENT_TYPES)

    credentials = await fetch_credentials(customer, await create_job(customer, courier, **PARCEL))

    assert set(credentials["passedChecks"]) == BASE_DOCUMENT_TYPES


async def test_recent_ratings_do_not_name_their_authors(customer, provider):
    job = await create_job(customer, provider, status="completed")
    rating = get_body(await post_job_action(customer, job, "ratings", stars=4, comment="Careful"))

    credentials = await fetch_credentials(customer, job)

    expected = {"stars": 4, "comment": "Careful", "createdAt": rating["createdAt"]}
    assert credentials["recentRatings"] == [expected]
