import re
from datetime import UTC, datetime, timedelta

START_TIME = datetime(2027, 3, 12, 9, 0, tzinfo=UTC)


class AdjustableClock:
    def __init__(self):
        self.now = START_TIME

    def __call__(self):
        return self.now

    def advance(self, **duration):
        self.now += timedelta(**duration)


class RecordingMailer:
    def __init__(self):
        self.messages = []

    async def send(self, mail):
        self.messages.append(mail)

    def get_last_code(self):
        return re.search(r"\d{6}", self.messages[-1].body).group()
