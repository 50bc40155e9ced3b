import logging
import time
from uuid import uuid4

from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from pinard.error_handlers import render_error
from pinard.errors import ApiError
from pinard.log_format import request_id_variable

logger = logging.getLogger("pinard.request")


class InternalError(ApiError):
    status_code = 500


class RequestLogMiddleware:
    """Logs one line per request, without its query or body, and renders unhandled errors."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return
        request_id = uuid4().hex
        request_id_variable.set(request_id)
        start_time = time.perf_counter()
        status_code = None

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                MutableHeaders(scope=message)["X-Request-Id"] = request_id
            await send(message)

        try:
            await self._app(scope, receive, send_with_request_id)
        except Exception:
            logger.exception("unhandled exception")
            if status_code is None:
                error = InternalError("internal_error", f"request_id={request_id} failed")
                await render_error(error)(scope, receive, send_with_request_id)
        fields = {
            "method": scope["method"],
            "path": scope["path"],
            "status": status_code,
            "duration_ms": round((time.perf_counter() - start_time) * 1000, 1),
        }
        logger.info("request", extra={"fields": fields})
