def get_body(response):
    """Return the JSON of a response that must have succeeded."""
    assert response.is_success, f"status={response.status_code} body={response.text}"
    return response.json()


def get_items(response):
    return get_body(response)["items"]


def get_error(response):
    """Return the (status, error code) of a response."""
    return response.status_code, response.json().get("error", {}).get("code")


def get_error_details(response):
    return response.json()["error"]["details"]
