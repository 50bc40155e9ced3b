"""Passes PostgreSQL notifications to the WebSocket connections of one worker."""

import asyncio
import logging
from collections import defaultdict
from collections.abc import Collection, Iterator
from contextlib import contextmanager

import psycopg

from pinard.database import CONNECT_TIMEOUT_SECONDS

CHANNEL = "pinard_events"
RECONNECT_DELAY_SECONDS = 0.5
# TCP keepalives detect a database host that disappears without closing the connection.
KEEPALIVE_SECONDS = 10

logger = logging.getLogger(__name__)


class Subscription:
    """Flags instead of a queue: a burst becomes one message, and a slow client uses no memory."""

    def __init__(self) -> None:
        self.has_changes = asyncio.Event()
        self.is_session_verified = False

    def notify(self, *, should_verify_session: bool) -> None:
        if should_verify_session:
            self.is_session_verified = False
        self.has_changes.set()


class EventHub:
    def __init__(self, database_url: str) -> None:
        self._database_url = database_url
        self._subscriptions: defaultdict[str, set[Subscription]] = defaultdict(set)

    @contextmanager
    def subscribe(self, recipients: Collection[str]) -> Iterator[Subscription]:
        """`recipients` have the format that `61_notifications.sql` describes."""
        subscription = Subscription()
        for recipient in recipients:
            self._subscriptions[recipient].add(subscription)
        try:
            yield subscription
        finally:
            for recipient in recipients:
                self._subscriptions[recipient].remove(subscription)
                if not self._subscriptions[recipient]:
                    del self._subscriptions[recipient]

    async def listen(self) -> None:
        """Run until cancelled, and reconnect after any database failure."""
        while True:
            try:
                await self._dispatch_notifications()
            except psycopg.Error as error:
                logger.warning("LISTEN connection failed with %s", type(error).__name__)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _dispatch_notifications(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            self._database_url,
            autocommit=True,
            application_name=CHANNEL,
            options="-c role=pinard_anonymous",
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
            keepalives_idle=KEEPALIVE_SECONDS,
            keepalives_interval=KEEPALIVE_SECONDS,
        ) as connection:
            await connection.execute(f"LISTEN {CHANNEL}")
            # Changes and revocations from before LISTEN were not delivered.
            for subscription in set().union(*self._subscriptions.values()):
                subscription.notify(should_verify_session=True)
            async for notification in connection.notifies():
                is_revocation = notification.payload.startswith("session:")
                for subscription in self._subscriptions.get(notification.payload, ()):
                    subscription.notify(should_verify_session=is_revocation)
