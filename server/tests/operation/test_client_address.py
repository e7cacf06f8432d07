"""Which IP address the limit on sign-in codes counts. The server trusts 127.0.0.1 as a proxy."""

import pytest
from sqlalchemy import delete, select

from tests.factories.users import generate_phone
from tests.support.database import execute_statement
from tests.support.responses import get_body
from trato.models.rate_limits import RateLimitCounter
from trato.services.hashing import calculate_keyed_digest
from trato.services.one_time_codes import IP_ADDRESS_LIMIT


@pytest.mark.parametrize(
    ("forwarded_for", "expected"),
    [
        pytest.param("", "127.0.0.1", id="no proxy"),
        pytest.param("203.0.113.7", "203.0.113.7", id="set by the proxy"),
        pytest.param("198.51.100.1, 203.0.113.7", "203.0.113.7", id="prefixed by the client"),
        pytest.param("2001:db8:1:2::7", "2001:db8:1:2::/64", id="IPv6"),
    ],
)
async def test_code_limit_counts_the_client_address(server, client, forwarded_for, expected):
    await execute_statement(server.context, delete(RateLimitCounter))
    headers = {"X-Forwarded-For": forwarded_for}

    get_body(await client.post("/auth/code", json={"phone": generate_phone()}, headers=headers))

    keys = (await execute_statement(server.context, select(RateLimitCounter.key))).scalars().all()
    digest = calculate_keyed_digest(expected, server.context.settings)
    assert f"{IP_ADDRESS_LIMIT.name}:{digest}" in keys
