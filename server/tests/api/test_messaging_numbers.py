from tests.support.responses import get_body, get_error

PHONE = "+59898111222"


async def post_code_request(client, phone=PHONE):
    return await client.post("/provider/messaging-number/code", json={"phone": phone})


async def post_code(client, code):
    body = {"phone": PHONE, "code": code}
    return await client.post("/provider/messaging-number/verify", json=body)


async def test_correct_code_approves_the_number(applicant, sms):
    await post_code_request(applicant)

    document = get_body(await post_code(applicant, sms.get_latest_code(PHONE)))

    assert (document["status"], document["phone"]) == ("approved", PHONE)


async def test_code_does_not_work_for_another_user(applicant, provider, sms):
    await post_code_request(applicant)

    assert (await post_code(provider, sms.get_latest_code(PHONE))).status_code == 400


async def test_code_does_not_sign_in(applicant, anonymous, sms):
    await post_code_request(applicant)
    body = {"phone": PHONE, "code": sms.get_latest_code(PHONE)}

    assert (await anonymous.post("/auth/verify", json=body)).status_code == 400


async def test_sixth_code_of_a_user_in_an_hour_is_refused(applicant):
    for index in range(5):
        get_body(await post_code_request(applicant, f"+5989700000{index}"))

    assert get_error(await post_code_request(applicant)) == (429, "rate_limited")
