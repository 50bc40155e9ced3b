"""Each parameter of each route gets each extreme value, and none gives a 5xx."""

import json
from urllib.parse import quote

from pinard.app import create_api
from tests.access.matrix import REQUESTS
from tests.access.scenario import Scenario
from tests.access.test_matrix import normalize_route

EXTREME_TEXTS = ["", "\x00", "%_\\", "-1", "9" * 30, "0001-01-01", "9999-12-31", "x" * 3000]
EXTREME_VALUES = [*EXTREME_TEXTS, "\ud800", None, -1, 2**63, float("nan"), [], {}, [None]]

OPENAPI = create_api().openapi()
OPERATION_BY_ROUTE = {
    normalize_route(method, path): operation
    for path, operations in OPENAPI["paths"].items()
    for method, operation in operations.items()
}


def list_query_names(operation):
    return [item["name"] for item in operation.get("parameters", []) if item["in"] == "query"]


def list_body_names(operation):
    content = operation.get("requestBody", {}).get("content", {}).get("application/json")
    if content is None:
        return []
    schema_name = content["schema"]["$ref"].rpartition("/")[2]
    return list(OPENAPI["components"]["schemas"][schema_name]["properties"])


def build_variants(request, ids):
    operation = OPERATION_BY_ROUTE[normalize_route(request.method, request.url)]
    for name in list_query_names(operation):
        for text in EXTREME_TEXTS:
            arguments = request.build_arguments(ids)
            separator = "&" if "?" in arguments["url"] else "?"
            yield (
                f"{name}={text[:12]!r}",
                arguments | {"url": f"{arguments['url']}{separator}{name}={quote(text)}"},
            )
    for name in list_body_names(operation):
        for value in EXTREME_VALUES:
            arguments = request.build_arguments(ids)
            content = json.dumps(arguments.pop("json") | {name: value})
            headers = {"Content-Type": "application/json"}
            yield f"{name}={value!r:.12}", arguments | {"content": content, "headers": headers}


def test_no_extreme_parameter_gives_a_5xx(client, mailer):
    scenario = Scenario(client, mailer, "example.edu")
    failures = []
    for request in REQUESTS:
        actor = scenario.actors["head" if "head" in request.allowed else "owner"]
        for description, arguments in build_variants(request, scenario.ids):
            response = actor.request(arguments.pop("method"), arguments.pop("url"), **arguments)
            if response.is_server_error or response.status_code == 401:
                failures.append(f"{request} {description}: {response.status_code}")
    assert failures == []
