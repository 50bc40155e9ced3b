from starlette.datastructures import Headers
from starlette.middleware.body_limit import MAX_BODY_SIZE_SCOPE_KEY
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from pinard.error_handlers import render_error
from pinard.errors import TooLargeError


class BodyLimitErrorMiddleware:
    """Replaces the plain-text 413 of `max_body_size` with an error that names the limit."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_or_replace(message: Message) -> None:
            nonlocal is_replaced
            if message.get("status") == 413 and "json" not in Headers(raw=message["headers"]).get(
                "content-type", ""
            ):
                is_replaced = True
                await render_error(build_body_limit_error(scope))(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await self._app(scope, receive, send_or_replace)


def build_body_limit_error(scope: Scope) -> TooLargeError:
    max_bytes = scope[MAX_BODY_SIZE_SCOPE_KEY]
    return TooLargeError(
        "too_large",
        f"the request body exceeds max_body_size={max_bytes} bytes",
        {"max_bytes": max_bytes, "max_megabytes": round(max_bytes / 2**20)},
    )
