import pytest

from tests.contract.access_rules import ALLOWED, RULES_BY_ROUTE
from tests.contract.openapi import ROUTES
from tests.contract.scenario import get_calendar_token, get_personal_token, send_request
from tests.factories.results import create_results, post_finalize
from tests.factories.stores import create_store_owner

PLAYER_ROUTES = [route for route, rule in RULES_BY_ROUTE.items() if rule.participant == ALLOWED]


def get_access_outcome(response):
    """A conflict or a wrong code also shows that the request passed authorization."""
    is_rule_error = (
        response.status_code in (409, 422) and response.json()["code"] != "invalid_input"
    )
    return ALLOWED if response.is_success or is_rule_error else response.status_code


def test_every_route_has_an_access_rule():
    assert set(RULES_BY_ROUTE) == set(ROUTES)


@pytest.mark.parametrize("route", RULES_BY_ROUTE)
async def test_route_enforces_its_access_rule(client, session, scenario, route):
    accounts_by_caller = {
        "anonymous": None,
        "other_player": scenario.other_player,
        "other_organizer": await create_store_owner(session),
        "participant": scenario.attended.players[0],
        "store_organizer": scenario.attended.organizer,
    }
    inputs = scenario.build_inputs(route)

    outcomes = {
        caller: get_access_outcome(await send_request(client, route, inputs, account))
        for caller, account in accounts_by_caller.items()
    }

    assert outcomes == RULES_BY_ROUTE[route]._asdict()


@pytest.mark.parametrize("is_finalized", [False, True])
@pytest.mark.parametrize("route", PLAYER_ROUTES)
async def test_response_to_player_has_no_email_or_token_of_another_user(
    client, session, scenario, route, is_finalized
):
    attended = scenario.attended
    player, opponent = attended.players
    secrets = [
        opponent.email,
        attended.organizer.email,
        attended.registrations[1].check_in_token,
        await get_personal_token(client, opponent),
        await get_calendar_token(client, opponent),
        scenario.build_inputs("GET /tv/{token}")["path"]["token"],
    ]
    if is_finalized:
        await create_results(session, attended.event, attended.registrations)
        (await post_finalize(client, attended)).raise_for_status()

    response = await send_request(client, route, scenario.build_inputs(route), player)

    assert get_access_outcome(response) == ALLOWED
    assert [secret for secret in secrets if secret in response.text] == []
