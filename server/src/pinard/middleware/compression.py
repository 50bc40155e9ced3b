from starlette.middleware.gzip import GZipMiddleware
from starlette.types import ASGIApp, Receive, Scope, Send

# A response that fits one packet arrives no sooner when it is compressed.
PACKET_SIZE_BYTES = 1400


class CompressionMiddleware:
    """Compresses API responses for speed, and the web app, which browsers cache, for size."""

    def __init__(self, app: ASGIApp) -> None:
        self._api = GZipMiddleware(app, minimum_size=PACKET_SIZE_BYTES, compresslevel=1)
        self._web_app = GZipMiddleware(app, compresslevel=6)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_web_app = scope.get("path", "").startswith("/app/")
        await (self._web_app if is_web_app else self._api)(scope, receive, send)
