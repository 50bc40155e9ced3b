"""A mailer that records messages in memory, and the pages that show them."""

from html import escape

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from pinard.mail import Mail


class RecordingMailer:
    def __init__(self, *, should_print: bool) -> None:
        self.messages: list[Mail] = []
        self._should_print = should_print

    async def send(self, mail: Mail) -> None:
        self.messages.append(mail)
        if self._should_print:
            print(f"Mail to {mail.recipient}: {mail.body.splitlines()[0]}", flush=True)


def create_mailbox_router(mailer: RecordingMailer) -> APIRouter:
    router = APIRouter(prefix="/dev/mailbox")

    @router.get("")
    async def show_mailbox() -> HTMLResponse:
        articles = "".join(
            f"<h3>{escape(mail.recipient)}: {escape(mail.subject)}</h3>"
            f"<pre>{escape(mail.body)}</pre>"
            for mail in reversed(mailer.messages[-50:])
        )
        return HTMLResponse(
            "<!doctype html><meta charset='utf-8'><meta http-equiv='refresh' content='5'>"
            "<title>Pinard mailbox</title><body style='font-family: sans-serif; margin: 2rem'>"
            f"<h1>Mailbox</h1>{articles or 'No mail yet.'}"
        )

    @router.get("/messages")
    async def list_messages(recipient: str) -> list[Mail]:
        return [mail for mail in mailer.messages if mail.recipient == recipient]

    return router
