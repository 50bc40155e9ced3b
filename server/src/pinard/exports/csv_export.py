"""Writes CSV files that open correctly in English and Turkish spreadsheet programs."""

import csv
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from io import TextIOWrapper
from itertools import chain
from tempfile import TemporaryFile
from typing import IO, Any, Literal

from fastapi.responses import StreamingResponse

from pinard.schemas import Language

Cell = str | bool | int | float | Decimal | date | datetime | None
ReportFormat = Literal["json", "csv"]

# The `responses` argument of a route that can return a CSV file.
CSV_RESPONSES: dict[int | str, dict[str, Any]] = {200: {"content": {"text/csv": {}}}}

BYTE_ORDER_MARK = "\ufeff"
CHUNK_SIZE_BYTES = 256 * 1024
FORMULA_PREFIXES = ("=", "+", "-", "@", "＝", "＋", "－", "＠")


def escape_formula(text: str) -> str:
    """A leading apostrophe stops a spreadsheet from evaluating `text` as a formula."""
    return f"'{text}" if text.lstrip().startswith(FORMULA_PREFIXES) else text


@dataclass(frozen=True)
class CsvLocale:
    delimiter: str
    decimal_separator: str
    true_text: str
    false_text: str

    def format_boolean(self, value: bool) -> str:
        return self.true_text if value else self.false_text

    def format_number(self, value: float | Decimal) -> str:
        return str(value).removesuffix(".0").replace(".", self.decimal_separator)

    def format_cell(self, value: Cell) -> str:
        match value:
            case None:
                return ""
            case str():
                return escape_formula(value)
            case bool():
                return self.format_boolean(value)
            case datetime():
                return f"{value:%Y-%m-%d %H:%M}"
            case date():
                return value.isoformat()
        return self.format_number(value)


CSV_LOCALES: dict[Language, CsvLocale] = {
    "en": CsvLocale(delimiter=",", decimal_separator=".", true_text="Yes", false_text="No"),
    "tr": CsvLocale(delimiter=";", decimal_separator=",", true_text="Evet", false_text="Hayır"),
}


def read_chunks(file: IO[bytes]) -> Iterator[bytes]:
    with file:
        file.seek(0)
        while chunk := file.read(CHUNK_SIZE_BYTES):
            yield chunk


def stream_formatted_rows(
    file_stem: str, rows: Iterable[Iterable[str | int | None]], locale: CsvLocale
) -> StreamingResponse:
    """Consume `rows` into a temporary file, and return a response that streams the file.

    A slow or cancelled download therefore holds no database connection. `file_stem` must be an
    ASCII constant, and users' text in `rows` must have passed through `escape_formula`.
    """
    text_file = TextIOWrapper(TemporaryFile(), encoding="utf-8", newline="")  # noqa: SIM115
    text_file.write(BYTE_ORDER_MARK)
    csv.writer(text_file, delimiter=locale.delimiter).writerows(rows)
    return StreamingResponse(
        read_chunks(text_file.detach()),
        media_type="text/csv",
        headers={"Content-Disposition": f'attachment; filename="{file_stem}.csv"'},
    )


def build_csv_response(
    file_stem: str, header: Sequence[str], rows: Iterable[Iterable[Cell]], language: Language
) -> StreamingResponse:
    """Format each cell by its type. A `datetime` is written in its own time zone."""
    locale = CSV_LOCALES[language]
    formatted_rows = (map(locale.format_cell, row) for row in chain([header], rows))
    return stream_formatted_rows(file_stem, formatted_rows, locale)
