from typing import Any

from pydantic.json_schema import models_json_schema

from tidemark.charts.schemas.chart import CellsMessage, VersionMessage
from tidemark.kits.frames import Reading
from tidemark.main import create_api

# OpenAPI has no notation for sockets, so their messages are added as plain schemas.
SOCKET_MESSAGES = (VersionMessage, CellsMessage, Reading)


def build_openapi_document() -> dict[str, Any]:
    document = create_api().openapi()
    _, socket_schemas = models_json_schema(
        [(model, "serialization") for model in SOCKET_MESSAGES], ref_template="#/components/schemas/{model}"
    )
    schemas = socket_schemas["$defs"] | document["components"]["schemas"]
    document["components"]["schemas"] = dict(sorted(schemas.items()))
    return document
