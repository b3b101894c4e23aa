from tests.factories.results import create_running_event
from tests.factories.rounds import ROUND_SETTINGS


async def count_statements_by_route(client, record_statements, attended):
    results = [
        # Alternating null and non-null columns must not split the INSERT into batches.
        {"registrationId": registration_id, "placement": index + 1, "wins": index % 2 or None}
        for index, registration_id in enumerate(attended.registration_ids)
    ]
    requests = [
        ("GET", "registrations", None),
        ("PUT", "round-settings", ROUND_SETTINGS),
        ("POST", "rounds", None),
        ("GET", "rounds", None),
        ("DELETE", "rounds/1", None),
        ("PUT", "results", {"results": results}),
        ("GET", "results", None),
        ("POST", "finalize", None),
        ("GET", "standings", None),
        ("POST", "exports", {"content": "standings"}),
        ("POST", "reopen", None),
    ]
    statement_counts = {}
    for method, route, body in requests:
        path = f"{attended.path}/{route}"
        with record_statements() as statements:
            response = await client.request(method, path, json=body, headers=attended.headers)
        response.raise_for_status()
        statement_counts[method, route] = len(statements)
    return statement_counts


async def test_statement_counts_do_not_grow_with_the_player_count(
    client, session, record_statements
):
    small_event = await create_running_event(session, player_count=4)
    large_event = await create_running_event(session, player_count=512)

    small_counts = await count_statements_by_route(client, record_statements, small_event)
    large_counts = await count_statements_by_route(client, record_statements, large_event)

    assert large_counts == small_counts
