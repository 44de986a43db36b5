import pytest

from tests.support.verification import Applicant


@pytest.fixture
def create_applicant(client, resources, factory):
    async def create_unverified_helper():
        return Applicant(client, resources, await factory.create_helper(verification="none"))

    return create_unverified_helper


@pytest.fixture
async def applicant(create_applicant):
    return await create_applicant()
