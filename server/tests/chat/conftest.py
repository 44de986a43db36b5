import pytest

from tests.support.pairs import create_pair
from tests.support.sockets import open_socket


@pytest.fixture
async def pair(factory):
    return await create_pair(factory)


@pytest.fixture
async def family_socket(server_address, pair):
    async with open_socket(server_address, pair.family) as socket:
        yield socket


@pytest.fixture
async def helper_socket(server_address, pair):
    async with open_socket(server_address, pair.helper) as socket:
        yield socket
