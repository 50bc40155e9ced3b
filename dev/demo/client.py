"""Calls the real API in process, at any date, so that demo data obeys every rule."""

import re
from datetime import datetime
from typing import Any

from fastapi.testclient import TestClient

from dev.mailbox import RecordingMailer
from pinard.app import create_app
from pinard.settings import Settings


class DemoClient:
    def __init__(self, settings: Settings, now: datetime) -> None:
        self.now = now
        self._mailer = RecordingMailer(should_print=False)
        self._http = TestClient(create_app(settings, self._mailer, lambda: self.now))
        self._token_by_email: dict[str, str] = {}

    def call(self, email: str, method: str, path: str, body: Any = None, **options: Any) -> Any:
        """Return the JSON response to a request by the user with `email`."""
        if email not in self._token_by_email:
            self._sign_in(email)
        headers = {"Authorization": f"Bearer {self._token_by_email[email]}"}
        response = self._http.request(method, path, json=body, headers=headers, **options)
        if response.status_code == 401:
            self._sign_in(email)
            return self.call(email, method, path, body, **options)
        if not response.is_success:
            raise RuntimeError(f"{method} {path} returned {response.status_code}: {response.text}")
        return response.json()

    def _sign_in(self, email: str) -> None:
        self._http.post("/auth/code", json={"email": email})
        code = re.findall(r"\d{6}", self._mailer.messages[-1].body)[0]
        response = self._http.post("/auth/verify", json={"email": email, "code": code})
        self._token_by_email[email] = response.json()["token"]
