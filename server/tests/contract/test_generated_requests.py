"""Set GENERATED_REQUEST_SEED and GENERATED_REQUEST_COUNT for a different or longer random run."""

import json
import os
import random

import pytest

from tests.contract.access_rules import ALLOWED, RULES_BY_ROUTE
from tests.contract.generated_inputs import (
    list_extreme_values,
    list_inputs,
    list_invalid_values,
    replace_value,
)
from tests.contract.openapi import ROUTES, get_body_schema
from tests.contract.scenario import send_request
from tests.factories.accounts import create_organizer
from tests.factories.rounds import put_match_result

SEED = int(os.environ.get("GENERATED_REQUEST_SEED", "1"))
RANDOM_REQUEST_COUNT = int(os.environ.get("GENERATED_REQUEST_COUNT", "10"))

INPUT_ROUTES = [route for route in ROUTES if list_inputs(route)]
JSON_ROUTES = [route for route in ROUTES if get_body_schema(route)]
UPLOAD_ROUTES = [route for route in ROUTES if get_body_schema(route, "multipart/form-data")]
MALFORMED_BODIES = [b"{", b"\xff\xfe\xfd", b"[" * 100_000, b"9" * 5000]
WRONG_CONTENT_TYPES = [
    "text/plain",
    "application/x-www-form-urlencoded",
    "multipart/form-data",
    "multipart/form-data; boundary=absent",
]


@pytest.fixture
async def send_as_allowed_caller(client, session, scenario, route):
    attended = scenario.attended
    # Deciding the only match lets the next round be paired.
    match = {"id": scenario.path_values["match_id"], "registrationIds": attended.registration_ids}
    await put_match_result(client, attended.organizer, match, (2, 0))
    is_organizer_route = RULES_BY_ROUTE[route].store_organizer == ALLOWED
    account = attended.organizer if is_organizer_route else attended.players[0]
    if route in ("POST /stores", "POST /me/store-membership"):
        account = await create_organizer(session)
    return lambda inputs, **options: send_request(client, route, inputs, account, **options)


def is_validation_error(response):
    return response.status_code == 422 and set(response.json()) == {"code", "message", "details"}


@pytest.mark.parametrize("route", INPUT_ROUTES)
async def test_invalid_value_is_rejected_with_422(scenario, send_as_allowed_caller, route):
    failures = []

    for location, schema in list_inputs(route):
        for value in list_invalid_values(location, schema):
            inputs = replace_value(scenario.build_inputs(route), location, value)
            response = await send_as_allowed_caller(inputs)
            if not is_validation_error(response):
                failures.append((location, ascii(value)[:40], response.status_code))

    assert failures == []


@pytest.mark.parametrize("route", INPUT_ROUTES)
async def test_extreme_value_causes_no_server_error(scenario, send_as_allowed_caller, route):
    failures = []

    for location, schema in list_inputs(route):
        for value in list_extreme_values(schema):
            inputs = replace_value(scenario.build_inputs(route), location, value)
            if (await send_as_allowed_caller(inputs)).is_server_error:
                failures.append((location, ascii(value)[:40]))

    assert failures == []


@pytest.mark.parametrize("route", [route for route in ROUTES if len(list_inputs(route)) > 2])
async def test_random_extreme_values_cause_no_server_error(scenario, send_as_allowed_caller, route):
    generator = random.Random(SEED)
    failures = []

    for _ in range(RANDOM_REQUEST_COUNT):
        inputs = scenario.build_inputs(route)
        for location, schema in generator.sample(list_inputs(route), 2):
            inputs = replace_value(inputs, location, generator.choice(list_extreme_values(schema)))
        if (await send_as_allowed_caller(inputs)).is_server_error:
            failures.append(inputs)

    assert failures == []


@pytest.mark.parametrize("route", JSON_ROUTES + UPLOAD_ROUTES)
async def test_malformed_body_is_rejected_with_422(scenario, send_as_allowed_caller, route):
    inputs = {"path": scenario.path_values, "query": {}}

    responses = [
        await send_as_allowed_caller({**inputs, "content": body}) for body in MALFORMED_BODIES
    ]

    assert [response.text for response in responses if not is_validation_error(response)] == []


@pytest.mark.parametrize("route", JSON_ROUTES + UPLOAD_ROUTES)
async def test_wrong_content_type_is_rejected_with_422(scenario, send_as_allowed_caller, route):
    content = json.dumps(scenario.build_inputs(route).get("body"))
    inputs = {"path": scenario.path_values, "query": {}, "content": content}

    responses = [
        await send_as_allowed_caller(inputs, content_type=content_type)
        for content_type in WRONG_CONTENT_TYPES
    ]

    assert [response.text for response in responses if not is_validation_error(response)] == []
