import re
from uuid import uuid4

from trato.api.openapi import build_openapi_document

OPENAPI_DOCUMENT = build_openapi_document()

# Every operation, as "METHOD /path/{parameter}".
OPERATIONS = [
    f"{method.upper()} {path}"
    for path, operations in OPENAPI_DOCUMENT["paths"].items()
    for method in operations
]


async def call_operation(client, operation, path_parameters=None, **options):
    """Send `operation`. A path parameter without a value gets a random id."""
    method, template = operation.split()
    values = path_parameters or {}
    path = re.sub(r"\{(\w+)\}", lambda match: values.get(match[1], str(uuid4())), template)
    return await client.request(method, path, **options)
