"""The API with fake adapters, the `/dev` routes, and CORS for the browser preview."""

from fastapi.middleware.cors import CORSMiddleware

from dev.adapters import adapters
from dev.router import router
from dev.settings import DevSettings
from wabi.app import create_app

app = create_app(DevSettings(), adapters)
app.include_router(router)
app.add_middleware(CORSMiddleware, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"])
