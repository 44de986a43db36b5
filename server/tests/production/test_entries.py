import runpy
from unittest.mock import patch

import httpx
import pytest


async def test_the_api_has_no_dev_route():
    with patch("wabi.core.logging.configure_logging"):
        app = runpy.run_module("wabi.main")["app"]

    async with httpx.AsyncClient(transport=httpx.ASGITransport(app)) as client:
        response = await client.get("http://wabi.test/dev/demo-logins")

    assert response.status_code == 404


def test_the_worker_names_the_missing_extra():
    missing_libraries = patch("wabi.adapters.fayda_id_checker.find_spec", return_value=None)

    with missing_libraries, pytest.raises(SystemExit, match="face-checks extra"):
        runpy.run_module("wabi.worker")
