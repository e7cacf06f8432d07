from uuid import uuid4

from tests.factories.marketplace import format_time


async def post_message(client, record, text="Hello", **fields):
    """Post to the thread of `record`, an offer or a job."""
    body = {"id": str(uuid4()), "text": text, **fields}
    return await client.post(f"/threads/{record['threadId']}/messages", json=body)


async def post_safety_event(client, job, **fields):
    body = {"id": str(uuid4()), "jobId": job["id"], "kind": "share", "at": format_time(), **fields}
    return await client.post("/safety-events", json=body)


async def post_report(client, job, **fields):
    body = {"category": "lost_item", "description": "I left my umbrella", **fields}
    return await client.post(f"/jobs/{job['id']}/reports", json=body)


async def post_block(client, other_client):
    return await client.post("/me/blocked-users", json={"userId": other_client.id})
