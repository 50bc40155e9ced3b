"""A roster file that a head can fill in."""

from pinard.database import Transaction
from pinard.internships.service import list_internships
from pinard.schemas import Language

SAMPLE_HEADER_BY_LANGUAGE: dict[Language, list[str]] = {
    "en": [
        "email",
        "full_name",
        "student_number",
        "internship_code",
        "consultant_email",
        "graduation_year",
    ],
    "tr": [
        "E-posta",
        "Adı Soyadı",
        "Öğrenci No",
        "Staj Kodu",
        "Danışman E-posta",
        "Mezuniyet Yılı",
    ],
}


def build_sample_row(transaction: Transaction) -> list[str]:
    """Return an invented student in the newest active internship."""
    codes = (internship.code for internship in list_internships(transaction) if internship.active)
    graduation_year = str(transaction.today.year + 1)
    return [
        "ada.kaya@example.edu",
        "Ada Kaya",
        "240101",
        next(codes, "EBE-402"),
        "",
        graduation_year,
    ]
