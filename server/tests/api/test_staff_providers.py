import pytest

from tests.factories.clients import set_online
from tests.factories.marketplace import create_job, fetch_job
from tests.factories.verification import post_provider_action
from tests.support.responses import get_body, get_error, get_items


async def search_provider_ids(reviewer, **parameters):
    providers = get_items(await reviewer.get("/staff/providers", params=parameters))
    return [provider["userId"] for provider in providers]


@pytest.mark.parametrize("query", ["nunez", "NÚÑEZ gonz", "sef-6789", " SEF67 "])
async def test_search_finds_a_provider_by_name_or_plate(reviewer, clients, query):
    await clients.create_offline_provider()
    expected = await clients.create_provider(name="Gonzalo Núñez", vehicle={"plate": "SEF 6789"})

    assert await search_provider_ids(reviewer, query=query) == [expected.id]


@pytest.mark.usefixtures("applicant")
async def test_search_finds_a_provider_by_national_number(reviewer, provider):
    query = provider.phone.replace("+598", "0")

    assert await search_provider_ids(reviewer, query=query) == [provider.id]


@pytest.mark.usefixtures("provider")
async def test_search_treats_wildcards_as_text(reviewer):
    assert await search_provider_ids(reviewer, query="%") == []


@pytest.mark.usefixtures("provider")
async def test_search_filters_by_status(reviewer, applicant):
    assert await search_provider_ids(reviewer, status="unverified") == [applicant.id]


async def test_suspended_provider_cannot_go_online(reviewer, provider):
    await post_provider_action(reviewer, provider, "suspend")

    assert get_error(await set_online(provider)) == (403, "verification_required")


async def test_suspended_provider_reads_the_reason(reviewer, provider):
    await post_provider_action(reviewer, provider, "suspend", "Unsafe driving")

    assert get_body(await provider.get("/provider"))["suspensionReason"] == "Unsafe driving"


async def test_suspension_cancels_an_unstarted_job(reviewer, customer, provider):
    job = await create_job(customer, provider)

    await post_provider_action(reviewer, provider, "suspend")

    assert (await fetch_job(customer, job))["status"] == "cancelled"


async def test_reinstatement_restores_verification(reviewer, provider):
    await post_provider_action(reviewer, provider, "suspend")

    response = await post_provider_action(reviewer, provider, "reinstate")

    assert get_body(response)["status"] == "verified"


async def test_reviewer_cannot_reinstate_themselves(reviewer, clients):
    suspended_reviewer = await clients.create_offline_provider(is_reviewer=True)
    await post_provider_action(reviewer, suspended_reviewer, "suspend")

    response = await post_provider_action(suspended_reviewer, suspended_reviewer, "reinstate")

    assert get_error(response) == (403, "self_review")
