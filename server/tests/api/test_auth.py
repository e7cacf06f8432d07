import asyncio
from collections import Counter
from datetime import timedelta
from unittest.mock import AsyncMock

import pytest

from tests.support.database import dump_database
from tests.support.responses import get_body, get_error, get_error_details
from trato.errors import SmsUnavailableError
from trato.services import one_time_codes
from trato.services.rate_limits import RateLimit

PHONE = "+59899123456"


async def post_code_request(client, phone=PHONE, **options):
    return await client.post("/auth/code", json={"phone": phone}, **options)


async def post_code(client, code):
    return await client.post("/auth/verify", json={"phone": PHONE, "code": code})


async def post_wrong_codes(client, sms, count):
    wrong_code = "000001" if sms.get_latest_code(PHONE) == "000000" else "000000"
    return await asyncio.gather(*(post_code(client, wrong_code) for _ in range(count)))


@pytest.fixture
async def code(anonymous, sms):
    get_body(await post_code_request(anonymous))
    return sms.get_latest_code(PHONE)


async def test_correct_code_returns_a_working_token(anonymous, code):
    token = get_body(await post_code(anonymous, code))["token"]

    response = await anonymous.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert get_body(response)["phone"] == PHONE


async def test_second_sign_in_returns_the_same_account(anonymous, code, sms, clock):
    first_user = get_body(await post_code(anonymous, code))["user"]
    clock.shift(timedelta(minutes=1))
    await post_code_request(anonymous)

    second_user = get_body(await post_code(anonymous, sms.get_latest_code(PHONE)))["user"]

    assert second_user["id"] == first_user["id"]


async def test_code_response_does_not_reveal_registration(anonymous, customer):
    registered = await post_code_request(anonymous, customer.phone)
    unregistered = await post_code_request(anonymous)

    assert get_body(registered) == get_body(unregistered)


async def test_code_and_phone_are_not_stored_in_plain_text(context, code):
    dump = await dump_database(context)

    assert [value for value in (f"'{code}'", PHONE) if value in dump] == []


async def test_code_text_follows_accept_language(anonymous, sms):
    await post_code_request(anonymous, headers={"Accept-Language": "es-UY"})

    assert sms.latest_texts[PHONE].startswith("Tu código")


async def test_code_works_once(anonymous, code):
    await post_code(anonymous, code)

    assert get_error(await post_code(anonymous, code)) == (400, "code_expired")


async def test_code_expires_after_five_minutes(anonymous, code, clock):
    clock.shift(timedelta(minutes=5, seconds=1))

    assert get_error(await post_code(anonymous, code)) == (400, "code_expired")


@pytest.mark.usefixtures("code")
async def test_wrong_code_reports_attempts_left(anonymous, sms):
    (response,) = await post_wrong_codes(anonymous, sms, 1)

    assert (response.status_code, get_error_details(response)) == (400, {"attemptsLeft": 4})


async def test_five_failures_lock_the_correct_code(anonymous, sms, code):
    await post_wrong_codes(anonymous, sms, 5)

    assert get_error(await post_code(anonymous, code)) == (429, "code_locked")


@pytest.mark.usefixtures("code")
async def test_concurrent_guesses_get_five_attempts(anonymous, sms):
    responses = await post_wrong_codes(anonymous, sms, 9)

    assert Counter(response.status_code for response in responses) == {400: 5, 429: 4}


@pytest.mark.usefixtures("code")
async def test_lock_ends_after_five_minutes(anonymous, sms, clock):
    await post_wrong_codes(anonymous, sms, 5)
    clock.shift(timedelta(minutes=5, seconds=1))
    await post_code_request(anonymous)

    assert (await post_code(anonymous, sms.get_latest_code(PHONE))).status_code == 200


@pytest.mark.usefixtures("code")
async def test_new_code_keeps_the_failure_count(anonymous, sms, clock):
    await post_wrong_codes(anonymous, sms, 4)
    clock.shift(timedelta(seconds=31))
    get_body(await post_code_request(anonymous))

    (response,) = await post_wrong_codes(anonymous, sms, 1)

    assert get_error_details(response) == {"attemptsLeft": 0, "retryAfterSeconds": 300}


@pytest.mark.usefixtures("code")
async def test_resend_within_30_seconds_returns_retry_after(anonymous):
    response = await post_code_request(anonymous)

    assert response.status_code == 429
    assert 1 <= int(response.headers["Retry-After"]) <= 30


async def test_sixth_code_in_an_hour_is_refused(anonymous, clock):
    for _ in range(5):
        get_body(await post_code_request(anonymous))
        clock.shift(timedelta(minutes=1))

    assert get_error(await post_code_request(anonymous)) == (429, "rate_limited")


@pytest.mark.usefixtures("code")
async def test_codes_are_limited_per_ip_address(anonymous, monkeypatch):
    limit = RateLimit("codes_per_ip_address", 1, timedelta(hours=1))
    monkeypatch.setattr(one_time_codes, "IP_ADDRESS_LIMIT", limit)

    assert get_error(await post_code_request(anonymous, "+59899654321")) == (429, "rate_limited")


@pytest.mark.parametrize(
    ("phone", "expected_code"),
    [("099 123 456", "invalid_input"), ("+14155550100", "phone_not_supported")],
)
async def test_unusable_phone_is_refused(anonymous, phone, expected_code):
    assert get_error(await post_code_request(anonymous, phone)) == (422, expected_code)


async def test_failed_send_returns_503_and_allows_an_immediate_retry(anonymous, sms, monkeypatch):
    send_text = AsyncMock(side_effect=[SmsUnavailableError("connection refused"), None])
    monkeypatch.setattr(sms, "send_text", send_text)

    statuses = [(await post_code_request(anonymous)).status_code for _ in range(2)]

    assert statuses == [503, 200]


async def test_sign_out_revokes_the_token(customer):
    await customer.delete("/auth/session")

    assert get_error(await customer.get("/me")) == (401, "unauthenticated")


async def test_token_expires_after_90_days(customer, clock):
    clock.shift(timedelta(days=90, seconds=1))

    assert get_error(await customer.get("/me")) == (401, "unauthenticated")


async def test_token_expires_although_its_signature_check_is_cached(customer, clock):
    await customer.get("/me")
    clock.shift(timedelta(days=90, seconds=1))

    assert get_error(await customer.get("/me")) == (401, "unauthenticated")
