async def test_health_answers_when_the_database_does(client):
    response = await client.get("/health")

    assert response.json() == {"status": "ok"}


async def test_config_has_the_support_contact(client, settings):
    response = await client.get("/config")

    assert response.json() == {"supportContact": settings.support_contact}
