from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from sqlalchemy.exc import SQLAlchemyError

from pinard.dependencies import ResourcesDependency
from pinard.errors import UnauthorizedError
from pinard.events.service import serve_connection

UNAUTHORIZED_CLOSE_CODE = 4401

router = APIRouter(tags=["events"])


@router.websocket("/events")
async def stream_events(websocket: WebSocket, resources: ResourcesDependency) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            await serve_connection(websocket, resources, websocket.app.state.event_hub)
        except* WebSocketDisconnect:
            pass
        except* UnauthorizedError:
            await websocket.close(UNAUTHORIZED_CLOSE_CODE)
        except* (SQLAlchemyError, TimeoutError):
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER)
