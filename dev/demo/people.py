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
    # Her totals as a share of each graduation target; 0 for a student without prior credit.
    completion_ratio: float = 0
    idle_day_count: int = 0


STUDENTS = [
    DemoStudent("elif@example.edu", "Elif Kaya", "ayse@example.edu", 6, 0.99),
    DemoStudent("zeynep@example.edu", "Zeynep Demir", "ayse@example.edu", 8, 1.15),
    DemoStudent("sule@example.edu", "Şule Işık", "ayse@example.edu", 7, 1.2),
    DemoStudent("ipek@example.edu", "İpek Yalçın", "ayse@example.edu", 6, 1.07),
    DemoStudent("derya@example.edu", "Derya Acar", "ayse@example.edu", 3, 0.6, idle_day_count=16),
    DemoStudent("selin@example.edu", "Selin Öz", "ayse@example.edu", 2, 0.75),
    DemoStudent("gulsah@example.edu", "Gülşah Öztürk", "meryem@example.edu", 7, 1.12),
    DemoStudent(
        "busra@example.edu", "Büşra Nur Karaosmanoğlu Yıldırım", "meryem@example.edu", 6, 1.04
    ),
    DemoStudent("cagla@example.edu", "Çağla Şahin", "meryem@example.edu", 5),
    DemoStudent("ece@example.edu", "Ece Tan", None, 1),
]
