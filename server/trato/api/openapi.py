from typing import Any

from fastapi import APIRouter
from fastapi.openapi.utils import get_openapi
from pydantic.json_schema import models_json_schema

from trato.api.router import router
from trato.schemas.base import ErrorResponse
from trato.schemas.socket import ClientMessage, ServerMessage

API_VERSION = "1.0.0"


def build_openapi_document() -> dict[str, Any]:
    """Describe the HTTP routes, and add the socket's messages to the component schemas."""
    documented_router = APIRouter(
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
        generate_unique_id_function=lambda route: route.name,
    )
    documented_router.include_router(router)
    document = get_openapi(title="Trato", version=API_VERSION, routes=documented_router.routes)
    _, socket_schemas = models_json_schema(
        [(ClientMessage, "serialization"), (ServerMessage, "serialization")],
        ref_template="#/components/schemas/{model}",
    )
    schemas = socket_schemas["$defs"] | document["components"]["schemas"]
    document["components"]["schemas"] = dict(sorted(schemas.items()))
    return document
