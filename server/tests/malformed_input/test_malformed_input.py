"""Each field of each operation gets malformed values, while the rest of the call stays valid."""

import pytest
from hypothesis import given
from hypothesis import settings as hypothesis_settings
from hypothesis import strategies as st

from tests.factories.addresses import build_address, import_features
from tests.factories.clients import ClientFactory
from tests.malformed_input import valid_calls
from tests.malformed_input.fields import list_input_fields
from tests.malformed_input.values import build_value_strategy
from tests.support.database import delete_all_rows
from tests.support.openapi import OPERATIONS

INPUT_FIELDS = [field for operation in OPERATIONS for field in list_input_fields(operation)]
MALFORMED_BODIES = {
    "truncated": b'{"phone": "+598',
    "not UTF-8": b'{"phone": "\xff"}',
    "deeply nested": b"[" * 100_000,
    "long integer": b"9" * 5000,
    "multipart without headers": b"--b\r\n\r\n\r\n--b--",
}


@pytest.fixture(scope="module")
async def calls(app, server_port):
    """A valid call per operation. Commits become rollbacks, so that no call affects the next."""
    context, clients = app.state.context, ClientFactory(app)
    await import_features(context, build_address("Buenos Aires", "678"))
    calls = {
        **await valid_calls.build_account_calls(clients, context.gateways.sms),
        **await valid_calls.build_negotiation_calls(clients),
        **await valid_calls.build_job_calls(clients),
        **await valid_calls.build_provider_calls(clients, context.gateways.sms),
        **await valid_calls.build_staff_calls(clients),
    }
    with pytest.MonkeyPatch.context() as monkeypatch:
        monkeypatch.setattr(context.engine.dialect, "do_commit", context.engine.dialect.do_rollback)
        yield calls
    await delete_all_rows(context)


@pytest.fixture(scope="module")
def record_ids(calls):
    return list(dict.fromkeys(value for call in calls.values() for value in call.path.values()))


@pytest.mark.parametrize("operation", [name for name in OPERATIONS if list_input_fields(name)])
async def test_unchanged_call_succeeds(calls, operation):
    response = await calls[operation].send_request(operation)

    assert response.is_success, response.text


@pytest.mark.parametrize("field", INPUT_FIELDS, ids=str)
@hypothesis_settings(max_examples=hypothesis_settings().max_examples // 10)
@given(data=st.data())
async def test_malformed_field_causes_no_server_error(calls, record_ids, field, data):
    value = data.draw(build_value_strategy(field.keys[-1], field.schema, record_ids))
    call = calls[field.operation].replace_value(field.keys, value)

    assert (await call.send_request(field.operation)).status_code < 500


@pytest.mark.parametrize(
    "field", [field for field in INPUT_FIELDS if field.keys[-1] in ("lat", "lng")], ids=str
)
async def test_subnormal_coordinate_causes_no_server_error(calls, field):
    call = calls[field.operation].replace_value(field.keys, 5e-324)

    assert (await call.send_request(field.operation)).status_code < 500


@pytest.mark.parametrize("path", ["/auth/code", "/files"])
@pytest.mark.parametrize("content", MALFORMED_BODIES.values(), ids=MALFORMED_BODIES)
@pytest.mark.parametrize(
    "content_type",
    ["application/json", "text/plain", "multipart/form-data", "multipart/form-data; boundary=b"],
)
async def test_malformed_body_is_a_client_error(calls, path, content, content_type):
    client = calls[f"POST {path}"].client

    response = await client.post(path, content=content, headers={"Content-Type": content_type})

    assert response.is_client_error


@pytest.mark.parametrize("name", ["Authorization", "Range", "If-Range"])
@pytest.mark.parametrize(
    "value", [b"", b"Bearer \xff", b"Bearer a.b.c", b"bytes=9-1", b"bytes=9999-"]
)
async def test_malformed_header_causes_no_server_error(calls, name, value):
    call = calls["GET /files/{file_id}"]

    response = await call.client.get(f"/files/{call.path['file_id']}", headers={name: value})

    assert response.status_code < 500
