from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from asgi_correlation_id import CorrelationIdMiddleware
from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from pydantic.alias_generators import to_camel

from wabi.auth.router import router as auth_router
from wabi.chat.router import router as chat_router
from wabi.chat.router import socket_documentation
from wabi.connections.router import router as connections_router
from wabi.core.body_limit import BodyLimitMiddleware
from wabi.core.error_handlers import register_error_handlers
from wabi.core.schemas import ErrorResponse
from wabi.core.settings import Settings
from wabi.matching.router import router as matching_router
from wabi.notifications.router import router as notifications_router
from wabi.posts.router import router as posts_router
from wabi.profiles.router import router as profiles_router
from wabi.resources import Adapters, Resources
from wabi.reviews.router import router as reviews_router
from wabi.safety.router import router as safety_router
from wabi.system.router import router as system_router
from wabi.users.router import router as users_router
from wabi.verification.router import router as verification_router

ROUTERS = (
    system_router,
    auth_router,
    users_router,
    verification_router,
    profiles_router,
    posts_router,
    matching_router,
    connections_router,
    chat_router,
    reviews_router,
    safety_router,
    notifications_router,
)


@asynccontextmanager
async def manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
    resources: Resources = app.state.resources
    yield
    await resources.database.engine.dispose()


def create_app(settings: Settings, adapters: Adapters) -> FastAPI:
    app = FastAPI(
        title="Wabi",
        version=version("wabi-server"),
        lifespan=manage_lifespan,
        webhooks=socket_documentation,
        # Both documentation pages load scripts from a third party.
        docs_url=None,
        redoc_url=None,
        generate_unique_id_function=lambda route: to_camel(route.name),
        responses={
            "4XX": {"model": ErrorResponse, "description": "Refusal"},
            "5XX": {"model": ErrorResponse, "description": "Failure"},
        },
    )
    app.state.resources = Resources(settings, adapters)
    register_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(GZipMiddleware, compresslevel=6)
    app.add_middleware(CorrelationIdMiddleware)
    for router in ROUTERS:
        app.include_router(router)
    return app
