"""The input fields of the OpenAPI document, and calls in which one of them is replaced."""

import json
from dataclasses import dataclass, field, replace
from urllib.parse import quote, urlencode

from httpx import AsyncClient

from tests.support.openapi import OPENAPI_DOCUMENT


@dataclass(frozen=True)
class InputField:
    operation: str
    # An attribute of `Call` and the keys under it, as in ("body", "stops", 0, "lat").
    keys: tuple
    schema: dict

    def __str__(self):
        return f"{self.operation} {'.'.join(map(str, self.keys))}"


@dataclass(frozen=True)
class Call:
    client: AsyncClient
    body: object = None
    path: dict = field(default_factory=dict)
    query: dict = field(default_factory=dict)
    form: dict = field(default_factory=dict)

    def replace_value(self, keys, value):
        attribute, *inner_keys = keys
        container = _replace_nested_value(getattr(self, attribute), inner_keys, value)
        return replace(self, **{attribute: container})

    async def send_request(self, operation):
        """Encode the values here, because httpx refuses NaN and lone surrogates."""
        method, template = operation.split()
        segments = {name: quote(value, safe="") for name, value in _encode_values(self.path)}
        url = f"{template.format(**segments)}?{urlencode(_encode_values(self.query))}"
        if self.form:
            parts = {
                name: ("upload" if name == "file" else None, value)
                for name, value in _encode_values(self.form)
            }
            return await self.client.request(method, url, files=parts)
        headers = {"Content-Type": "application/json"}
        return await self.client.request(
            method, url, content=json.dumps(self.body), headers=headers
        )


def list_input_fields(operation):
    method, template = operation.split()
    definition = OPENAPI_DOCUMENT["paths"][template][method.lower()]
    schemas = {
        (item["in"], item["name"]): item["schema"] for item in definition.get("parameters", [])
    }
    content = definition.get("requestBody", {}).get("content", {})
    if body := content.get("application/json"):
        schemas[("body",)] = body["schema"]
    if form := content.get("multipart/form-data"):
        parts = _resolve_schema(form["schema"])["properties"]
        schemas |= {("form", name): schema for name, schema in parts.items()}
    return [item for keys in schemas for item in _walk_schema(operation, keys, schemas[keys])]


def _walk_schema(operation, keys, schema):
    schema = _resolve_schema(schema)
    yield InputField(operation, keys, schema)
    children = {0: schema["items"]} if "items" in schema else schema.get("properties", {})
    for key, child_schema in children.items():
        yield from _walk_schema(operation, (*keys, key), child_schema)


def _resolve_schema(schema):
    if "$ref" in schema:
        return OPENAPI_DOCUMENT["components"]["schemas"][schema["$ref"].split("/")[-1]]
    # The other alternative is null.
    return _resolve_schema(schema["anyOf"][0]) if "anyOf" in schema else schema


def _replace_nested_value(container, keys, value):
    if not keys:
        return value
    key, *inner_keys = keys
    copy = container.copy()
    copy[key] = _replace_nested_value(container[key], inner_keys, value) if inner_keys else value
    return copy


def _encode_values(values):
    return [
        (name, value if isinstance(value, bytes) else str(value).encode(errors="surrogatepass"))
        for name, value in values.items()
    ]
