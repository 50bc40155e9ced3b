"""Invented people."""

from dataclasses import dataclass

HEAD_EMAIL = "nur@example.edu"
HEAD_NAME = "Nur Aydın"
CONSULTANT_NAME_BY_EMAIL = {
    "ayse@example.edu": "Ayşe Arslan",
    "meryem@example.edu": "Meryem Çelik",
}


@dataclass(frozen=True)
class DemoStudent:
    email: str
    full_name: str
    consultant_email: str | None
    forms_per_shift: int
    idle_day_count: int = 0


STUDENTS = [
    DemoStudent("elif@example.edu", "Elif Kaya", "ayse@example.edu", 6),
    DemoStudent("zeynep@example.edu", "Zeynep Demir", "ayse@example.edu", 8),
    DemoStudent("sule@example.edu", "Şule Işık", "ayse@example.edu", 7),
    DemoStudent("ipek@example.edu", "İpek Yalçın", "ayse@example.edu", 6),
    DemoStudent("derya@example.edu", "Derya Acar", "ayse@example.edu", 3, idle_day_count=16),
    DemoStudent("selin@example.edu", "Selin Öz", "ayse@example.edu", 2),
    DemoStudent("gulsah@example.edu", "Gülşah Öztürk", "meryem@example.edu", 7),
    DemoStudent("busra@example.edu", "Büşra Nur Karaosmanoğlu Yıldırım", "meryem@example.edu", 6),
    DemoStudent("cagla@example.edu", "Çağla Şahin", "meryem@example.edu", 5),
    DemoStudent("ece@example.edu", "Ece Tan", None, 1),
]
