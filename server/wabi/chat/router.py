import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, FastAPI, Query, WebSocket

from wabi.auth.dependencies import CurrentUser
from wabi.chat import history, sockets
from wabi.chat.frames import ClientFrame, ServerFrame
from wabi.chat.listener import run_listener
from wabi.chat.schemas import MessageQuery, MessageResponse
from wabi.chat.subscribers import SubscriberRegistry
from wabi.core.pagination import Page
from wabi.resources import AppResources, RequestSession


@asynccontextmanager
async def manage_listener(app: FastAPI) -> AsyncIterator[dict[str, SubscriberRegistry]]:
    registry = SubscriberRegistry()
    async with asyncio.TaskGroup() as tasks:
        listener = tasks.create_task(run_listener(app.state.resources.settings, registry))
        yield {"subscriber_registry": registry}
        listener.cancel()


router = APIRouter(tags=["chat"], lifespan=manage_listener)
# OpenAPI cannot describe a WebSocket. A webhook entry publishes the frames without adding a route.
socket_documentation = APIRouter(tags=["chat"])


@router.get("/connections/{connection_id}/messages")
async def list_messages(
    connection_id: UUID,
    query: Annotated[MessageQuery, Query()],
    session: RequestSession,
    user: CurrentUser,
) -> Page[MessageResponse]:
    return await history.list_messages(session, user=user, connection_id=connection_id, query=query)


@router.websocket("/ws")
async def serve_socket(websocket: WebSocket, resources: AppResources) -> None:
    registry = websocket.state.subscriber_registry
    await sockets.serve_socket(websocket, resources=resources, registry=registry)


@socket_documentation.post("/ws", operation_id="exchangeFrames", response_model=ServerFrame)
def exchange_frames(frame: ClientFrame) -> None:
    """The frames of the WebSocket `/ws`: the client's as request, the server's as response."""
