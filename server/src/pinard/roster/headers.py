"""Recognises the header row of a roster, in English or Turkish."""

import unicodedata
from collections.abc import Collection, Sequence
from dataclasses import dataclass

from pinard.internships.service import fold_code
from pinard.roster.errors import RosterFileError

REQUIRED_COLUMNS = ("email", "full_name", "student_number", "internship_code")
MAX_REPORTED_HEADER_LENGTH = 60

# Spellings as `fold_header` returns them.
HEADERS_BY_COLUMN = {
    "email": "email emailaddress mail studentemail eposta epostaadresi ogrencieposta "
    "ogrenciepostasi ogrenciepostaadresi mailadresi emailadresi",
    "full_name": "fullname name studentname namesurname adsoyad adisoyadi advesoyad adivesoyadi "
    "ogrenciadisoyadi ogrenciadsoyad ogrencininadisoyadi isim isimsoyisim",
    "first_name": "firstname givenname forename ad adi ogrenciadi",
    "last_name": "lastname surname familyname soyad soyadi soyisim ogrencisoyadi",
    "student_number": "studentnumber studentno studentid ogrencino ogrencinumarasi okulno "
    "okulnumarasi",
    "internship_code": "internshipcode internship stajkodu staj uygulamakodu",
    "consultant_email": "consultantemail consultantemailaddress consultant advisoremail "
    "danismaneposta danismanepostasi danismanepostaadresi danismanemail danismanmail",
    "graduation_year": "graduationyear mezuniyetyili",
}
COLUMN_BY_HEADER = {
    header: column for column, headers in HEADERS_BY_COLUMN.items() for header in headers.split()
}


@dataclass(frozen=True)
class Header:
    line_number: int
    cells: Sequence[str]
    index_by_column: dict[str, int]

    def list_ignored_cells(self) -> list[str]:
        return [
            cell[:MAX_REPORTED_HEADER_LENGTH]
            for index, cell in enumerate(self.cells)
            if cell and index not in self.index_by_column.values()
        ]


def fold_header(cell: str) -> str:
    """Keep only the letters and digits, without case and diacritics."""
    decomposed = unicodedata.normalize("NFKD", fold_code(cell))
    return "".join(character for character in decomposed if character.isalnum())


def get_column(cell: str) -> str | None:
    return COLUMN_BY_HEADER.get(fold_header(cell[:MAX_REPORTED_HEADER_LENGTH]))


def count_known_columns(cells: Sequence[str]) -> int:
    return len({get_column(cell) for cell in cells if cell} - {None})


def parse_header(line_number: int, cells: Sequence[str]) -> Header:
    index_by_column: dict[str, int] = {}
    for index, cell in enumerate(cells):
        column = get_column(cell)
        if column in index_by_column:
            first_header = cells[index_by_column[column]]
            raise RosterFileError(
                "roster_duplicate_column",
                f"headers {first_header!r} and {cell!r} both name column={column}",
                first_header=first_header,
                second_header=cell,
            )
        if column:
            index_by_column[column] = index
    # `Name` beside `Surname` is a first name. Beside both parts, it is the full name.
    if "last_name" in index_by_column and "first_name" not in index_by_column:
        name_index = index_by_column.get("full_name")
        if name_index is not None and fold_header(cells[name_index]) in ("name", "isim"):
            index_by_column["first_name"] = index_by_column.pop("full_name")
    return Header(line_number, cells, index_by_column)


def require_columns(header: Header, defaulted_columns: Collection[str]) -> None:
    columns = {*header.index_by_column, *defaulted_columns}
    if {"first_name", "last_name"} <= columns:
        columns.add("full_name")
    missing_columns = [column for column in REQUIRED_COLUMNS if column not in columns]
    if missing_columns:
        found_headers = ", ".join(cell for cell in header.cells if cell)[:500]
        raise RosterFileError(
            "roster_missing_columns",
            f"the header at line_number={header.line_number} lacks columns: {missing_columns}",
            missing_columns=missing_columns,
            found_headers=found_headers,
            line_number=header.line_number,
        )
