"""One WebSocket connection: a token in, then hints to refetch out."""

import asyncio

from fastapi import WebSocket, WebSocketDisconnect
from fastapi.concurrency import run_in_threadpool
from pydantic import BaseModel, ValidationError

from pinard.auth.tokens import decode_token
from pinard.dependencies import Caller, Resources
from pinard.errors import UnauthorizedError
from pinard.events.hub import EventHub, Subscription

AUTHENTICATION_TIMEOUT_SECONDS = 10
HINT = {"type": "changed"}


class AuthenticationMessage(BaseModel):
    token: str


async def receive_payload(websocket: WebSocket) -> str:
    """Return the next message's text, which is empty for a binary message."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    return message.get("text") or ""


async def receive_caller(websocket: WebSocket, resources: Resources) -> Caller:
    async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
        payload = await receive_payload(websocket)
    try:
        token = AuthenticationMessage.model_validate_json(payload).token
    except ValidationError as error:
        raise UnauthorizedError from error
    return Caller(resources, decode_token(token, resources.settings))


def resolve_recipients(caller: Caller) -> list[str]:
    """Return the recipients that include `caller`, or raise `UnauthorizedError`."""
    with caller.begin() as transaction:
        user = transaction.user
    return [
        f"session:{caller.claims.session_id}",
        f"user:{user.id}",
        f"department:{user.department_id}",
        *([f"heads:{user.department_id}"] if user.role == "head" else []),
    ]


async def send_hints(websocket: WebSocket, caller: Caller, subscription: Subscription) -> None:
    """Send a first hint at once, since data may have changed before the subscription."""
    while True:
        subscription.has_changes.clear()
        if not subscription.is_session_verified:
            subscription.is_session_verified = True
            await run_in_threadpool(resolve_recipients, caller)
        await websocket.send_json(HINT)
        await subscription.has_changes.wait()


async def serve_connection(websocket: WebSocket, resources: Resources, hub: EventHub) -> None:
    """Run until an exception, such as `WebSocketDisconnect` or `UnauthorizedError`."""
    caller = await receive_caller(websocket, resources)
    with hub.subscribe(await run_in_threadpool(resolve_recipients, caller)) as subscription:
        async with asyncio.TaskGroup() as tasks:
            tasks.create_task(send_hints(websocket, caller, subscription))
            while True:
                await receive_payload(websocket)
