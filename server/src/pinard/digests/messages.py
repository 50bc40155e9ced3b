"""The text of a digest. It holds counts only: no student's name, form title or answer."""

from collections.abc import Mapping
from dataclasses import dataclass

from pinard.schemas import Language


@dataclass(frozen=True)
class DigestText:
    subject: str
    greeting: str
    label_by_count_name: dict[str, str]
    footer: str


DIGEST_TEXTS: dict[Language, DigestText] = {
    "en": DigestText(
        subject="Waiting for you in Pinard",
        greeting="Hello {name},",
        label_by_count_name={
            "rejected_count": "Forms to correct and resubmit",
            "assigned_count": "Forms to review",
            "overdue_count": "Forms waiting over 7 days",
            "unassigned_count": "Forms from students without a consultant",
            "problem_count": "Open problem reports",
        },
        footer="You can turn this daily summary off in your profile.",
    ),
    "tr": DigestText(
        subject="Pinard'da sizi bekleyenler",
        greeting="Merhaba {name},",
        label_by_count_name={
            "rejected_count": "Düzeltilip yeniden gönderilecek formlar",
            "assigned_count": "Değerlendirilecek formlar",
            "overdue_count": "7 günden uzun süredir bekleyen formlar",
            "unassigned_count": "Danışmanı olmayan öğrencilerin formları",
            "problem_count": "Açık sorun bildirimleri",
        },
        footer="Bu günlük özeti profilinizden kapatabilirsiniz.",
    ),
}


def build_digest_body(
    text: DigestText, full_name: str, counts: Mapping[str, int], public_url: str | None
) -> str:
    lines = [
        f"- {label}: {counts[name]}"
        for name, label in text.label_by_count_name.items()
        if counts[name]
    ]
    paragraphs = [text.greeting.format(name=full_name), "\n".join(lines), public_url, text.footer]
    return "\n\n".join(filter(None, paragraphs)) + "\n"
