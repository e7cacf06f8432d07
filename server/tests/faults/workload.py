"""Complete rides, from the request to the rating, with a record of each acknowledged write."""

import asyncio
from collections import Counter, defaultdict

from tests.factories.marketplace import (
    build_track_point,
    create_request,
    post_acceptance,
    post_job_action,
    post_offer,
    post_track_points,
)
from tests.factories.safety import post_message
from tests.support.responses import get_body, get_error, get_items

OFFERS_PER_ROUND = 2
# The answers to an offer or an accept whose provider another customer has just taken.
CONFLICT_CODES = {
    "not_found",
    "offer_already_pending",
    "offer_closed",
    "provider_unavailable",
    "too_many_offers",
}


class Workload:
    def __init__(self, customers, providers):
        self.acknowledged_ids = defaultdict(set)
        self.completed_job_count = 0
        self.conflict_count = 0
        self._customers = customers
        self._providers = {provider.id: provider for provider in providers}
        self._open_job_counts = Counter()
        self._offer_counts = Counter()

    async def run_jobs(self, job_count):
        async with asyncio.TaskGroup() as task_group:
            for index, customer in enumerate(self._customers):
                share = len(range(index, job_count, len(self._customers)))
                task_group.create_task(self._run_customer_jobs(customer, share))

    async def _run_customer_jobs(self, customer, job_count):
        for _ in range(job_count):
            request = await create_request(customer)
            self.acknowledged_ids["requests"].add(request["id"])
            job = await self._match_request(customer, request)
            provider = self._providers[job["provider"]["id"]]
            self._open_job_counts[provider.id] += 1
            await self._complete_job(customer, provider, job)
            self._open_job_counts[provider.id] -= 1
            await _rate_job(customer, job)
            self.completed_job_count += 1

    async def _match_request(self, customer, request):
        """An idle provider offers on several requests at once, so that their accepts compete."""
        while True:
            for provider_id in self._select_provider_ids():
                self._record_write(
                    "offers", await post_offer(self._providers[provider_id], request)
                )
            offers = get_items(await customer.get(f"/requests/{request['id']}/offers"))
            for offer in (offer for offer in offers if offer["status"] == "pending"):
                if job := self._record_write("jobs", await post_acceptance(customer, offer)):
                    return job

    def _select_provider_ids(self):
        def get_load(provider_id):
            return self._open_job_counts[provider_id], self._offer_counts[provider_id]

        provider_ids = sorted(self._providers, key=get_load)[:OFFERS_PER_ROUND]
        self._offer_counts.update(provider_ids)
        return provider_ids

    async def _complete_job(self, customer, provider, job):
        self.acknowledged_ids["messages"].add(get_body(await post_message(customer, job))["id"])
        get_body(await post_track_points(provider, build_track_point(distance_km=0)))
        get_body(await post_job_action(provider, job, "arrive"))
        await _start_job(customer, provider, job)
        get_body(await post_job_action(provider, job, "complete"))

    def _record_write(self, table_name, response):
        """Return the created record, or None after a conflict."""
        if not response.is_success:
            assert get_error(response)[1] in CONFLICT_CODES, response.text
            self.conflict_count += 1
            return None
        self.acknowledged_ids[table_name].add(response.json()["id"])
        return response.json()


async def _start_job(customer, provider, job):
    """A repeated accept returns no PIN, and a delayed regeneration can replace a newer one."""
    pin = job["pin"]
    while True:
        pin = pin or get_body(await post_job_action(customer, job, "regenerate-pin"))["pin"]
        response = await post_job_action(provider, job, "start", pin=pin)
        if get_error(response) != (400, "wrong_pin"):
            return get_body(response)
        pin = None


async def _rate_job(customer, job):
    response = await post_job_action(customer, job, "ratings", stars=5)
    assert response.is_success or get_error(response) == (409, "already_rated"), response.text
