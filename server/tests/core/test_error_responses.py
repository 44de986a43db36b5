import pytest

JSON_HEADERS = {"Content-Type": "application/json"}
BODY_LIMIT_REFUSAL = {
    "error": "request_too_large",
    "message": "The request body must not exceed 65536 bytes",
}


async def test_unknown_route_has_the_error_shape(client):
    response = await client.get("/unknown")

    assert response.json() == {"error": "not_found", "message": "Not Found"}


async def test_names_every_refused_field(client):
    response = await client.post("/auth/verify", json={"phone": "123"})

    assert response.json()["fields"] == {"phone": "invalid_phone_number", "code": "required"}


async def test_does_not_echo_the_input(client):
    response = await client.post("/auth/request-code", json={"phone": "+254712345678"})

    assert "712345678" not in response.text


@pytest.mark.parametrize("content", [b"{", b"[]", b'{"phone": "a\\ud83d"}'])
async def test_refuses_a_malformed_body(client, content):
    response = await client.post("/auth/request-code", content=content, headers=JSON_HEADERS)

    assert response.status_code == 422


async def test_refuses_an_oversized_body(client):
    response = await client.post("/auth/request-code", json={"phone": "9" * 70_000})

    assert (response.status_code, response.json()) == (413, BODY_LIMIT_REFUSAL)


async def test_refuses_an_oversized_body_without_content_length(client):
    async def generate_chunks():
        for _ in range(100):
            yield b" " * 1024

    response = await client.post(
        "/auth/request-code", content=generate_chunks(), headers=JSON_HEADERS
    )

    assert (response.status_code, response.json()) == (413, BODY_LIMIT_REFUSAL)
