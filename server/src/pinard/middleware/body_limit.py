from starlette.datastructures import Headers
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from pinard.error_handlers import build_body_limit_error, render_error

DEFAULT_MAX_BODY_BYTES = 2 * 1024 * 1024


def is_plain_text_413(message: Message) -> bool:
    if message["type"] != "http.response.start" or message["status"] != 413:
        return False
    return Headers(raw=message["headers"])["content-type"].startswith("text/plain")


class BodyLimitMiddleware:
    """Limits request bodies, unless a route sets its own `max_body_size`.

    Starlette answers an excessive `Content-Length` in plain text, past the exception handlers.
    This replaces that response with an error that names the limit.
    """

    def __init__(self, app: ASGIApp) -> None:
        self._app = RequestBodyLimitMiddleware(app, DEFAULT_MAX_BODY_BYTES)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_or_replace(message: Message) -> None:
            nonlocal is_replaced
            if is_plain_text_413(message):
                is_replaced = True
                await render_error(build_body_limit_error(scope))(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await self._app(scope, receive, send_or_replace)
