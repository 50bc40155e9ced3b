"""Writes CSV files that open correctly in English and Turkish spreadsheet programs."""

import csv
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from io import TextIOWrapper
from tempfile import TemporaryFile
from typing import IO, Any, Literal

from fastapi.responses import StreamingResponse

from pinard.schemas import Language

Cell = str | bool | int | float | Decimal | date | datetime | None
ReportFormat = Literal["json", "csv"]

# The `responses` argument of a route that can return a CSV file.
CSV_RESPONSES: dict[int | str, dict[str, Any]] = {200: {"content": {"text/csv": {}}}}

CHUNK_SIZE_BYTES = 256 * 1024
FORMULA_PREFIXES = ("=", "+", "-", "@", "＝", "＋", "－", "＠")


@dataclass(frozen=True)
class CsvLocale:
    delimiter: str
    decimal_separator: str
    true_text: str
    false_text: str

    def format_cell(self, value: Cell) -> str:
        if value is None:
            return ""
        if isinstance(value, str):
            # A leading apostrophe stops a spreadsheet from evaluating the text as a formula.
            return f"'{value}" if value.lstrip().startswith(FORMULA_PREFIXES) else value
        if isinstance(value, bool):
            return self.true_text if value else self.false_text
        if isinstance(value, int):
            return str(value)
        if isinstance(value, datetime):
            return value.isoformat(" ", "minutes")[:16]
        if isinstance(value, date):
            return value.isoformat()
        return f"{Decimal(str(value)).normalize():f}".replace(".", self.decimal_separator)


CSV_LOCALES: dict[Language, CsvLocale] = {
    "en": CsvLocale(delimiter=",", decimal_separator=".", true_text="Yes", false_text="No"),
    "tr": CsvLocale(delimiter=";", decimal_separator=",", true_text="Evet", false_text="Hayır"),
}


def read_chunks(file: IO[bytes]) -> Iterator[bytes]:
    with file:
        file.seek(0)
        while chunk := file.read(CHUNK_SIZE_BYTES):
            yield chunk


def build_csv_response(
    file_stem: str, header: Sequence[str], rows: Iterable[Iterable[Cell]], language: Language
) -> StreamingResponse:
    """Consume `rows` into a temporary file, and return a response that streams the file.

    A slow or cancelled download therefore holds no database connection. `file_stem` must be an
    ASCII constant. A `datetime` cell is written in its own time zone.
    """
    locale = CSV_LOCALES[language]
    text_file = TextIOWrapper(TemporaryFile(), encoding="utf-8-sig", newline="")  # noqa: SIM115
    writer = csv.writer(text_file, delimiter=locale.delimiter)
    writer.writerow(map(locale.format_cell, header))
    writer.writerows(map(locale.format_cell, row) for row in rows)
    return StreamingResponse(
        read_chunks(text_file.detach()),
        media_type="text/csv",
        headers={"Content-Disposition": f'attachment; filename="{file_stem}.csv"'},
    )
