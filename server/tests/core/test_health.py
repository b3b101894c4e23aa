async def test_liveness_check_executes_no_statement(client, record_statements):
    with record_statements() as statements:
        response = await client.get("/health")

    assert response.status_code == 200
    assert statements == []


async def test_readiness_check_queries_database(client, record_statements):
    with record_statements() as statements:
        response = await client.get("/health/ready")

    assert response.status_code == 200
    assert len(statements) == 1
