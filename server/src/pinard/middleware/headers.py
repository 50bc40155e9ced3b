from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from pinard.clock import Clock

# React Native for Web writes style elements, and SQLite runs as WebAssembly in a worker.
CONTENT_SECURITY_POLICY = (
    "default-src 'self'; script-src 'self' 'wasm-unsafe-eval'; style-src 'self' 'unsafe-inline'; "
    "img-src 'self' data: blob:; connect-src 'self' data: blob:; object-src 'none'; "
    "base-uri 'none'; form-action 'self'; frame-ancestors 'none'"
)
SECURITY_HEADERS = {
    "Content-Security-Policy": CONTENT_SECURITY_POLICY,
    "Cross-Origin-Opener-Policy": "same-origin",
    "Permissions-Policy": "geolocation=(), microphone=()",
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
}
CONTENT_HASHED_PATH_PREFIXES = ("/app/_expo/", "/app/assets/")


def get_cache_control(path: str, content_type: str) -> str:
    is_file = not content_type.startswith(("text/html", "application/json"))
    if path.startswith(CONTENT_HASHED_PATH_PREFIXES) and is_file:
        return "public, max-age=31536000, immutable"
    return "no-cache" if path.startswith("/app") else "no-store"


class ResponseHeadersMiddleware:
    """Adds the security and cache headers, and `X-Server-Time`.

    The app uses `X-Server-Time` to detect an incorrect device clock, and to tell this server's
    responses from those of a proxy or a Wi-Fi login page.
    """

    def __init__(self, app: ASGIApp, clock: Clock) -> None:
        self._app = app
        self._clock = clock

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                headers = MutableHeaders(scope=message)
                headers.update(SECURITY_HEADERS)
                content_type = headers.get("content-type", "")
                headers["Cache-Control"] = get_cache_control(scope["path"], content_type)
                headers["X-Server-Time"] = self._clock().isoformat()
                if scope["scheme"] == "https":
                    headers["Strict-Transport-Security"] = "max-age=31536000"
            await send(message)

        await self._app(scope, receive, send_with_headers)
