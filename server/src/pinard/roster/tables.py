"""Reads the cells of a delimited text file or an .xlsx workbook."""

import csv
from collections.abc import Iterable, Sequence
from contextlib import closing
from io import BytesIO, StringIO
from itertools import islice
from typing import Any
from zipfile import ZipFile

import charset_normalizer
from openpyxl import load_workbook

from pinard.errors import ApiError, TooLargeError
from pinard.roster.errors import RosterFileError
from pinard.roster.headers import count_known_columns
from pinard.roster.schemas import MAX_ROSTER_ROWS

DELIMITERS = ",;\t|"
ZIP_SIGNATURE = b"PK\x03\x04"
MAX_UNCOMPRESSED_MEGABYTES = 10
MAX_HEADER_LINE_NUMBER = 50
MAX_LINE_COUNT = 10_000
MAX_COLUMN_COUNT = 100
MIN_HEADER_COLUMN_COUNT = 3
# A spreadsheet keeps 15 significant digits, and replaces the others with zeros.
MAX_EXACT_NUMBER = 10**15

Table = list[list[str]]


def build_row_limit_error() -> RosterFileError:
    return RosterFileError(
        "roster_too_many_rows",
        f"the file exceeds max_rows={MAX_ROSTER_ROWS}",
        max_rows=MAX_ROSTER_ROWS,
    )


def build_format_error() -> RosterFileError:
    return RosterFileError("roster_unreadable", "the file is neither delimited text nor .xlsx")


def score_header(rows: Iterable[Sequence[str]]) -> int:
    """Return the highest count of known columns in one of the first rows."""
    first_rows = islice(rows, MAX_HEADER_LINE_NUMBER)
    return max((count_known_columns(row[:MAX_COLUMN_COUNT]) for row in first_rows), default=0)


def read_delimited_text(data: bytes) -> Table:
    match = charset_normalizer.from_bytes(data, cp_isolation=["utf_8", "utf_16", "cp1254"]).best()
    if match is None:
        raise build_format_error()
    text = str(match)
    first_lines = text.splitlines()[:MAX_HEADER_LINE_NUMBER]
    delimiter = max(
        DELIMITERS,
        key=lambda candidate: score_header(line.split(candidate) for line in first_lines),
    )
    reader = csv.reader(
        StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=True
    )
    table: Table = []
    try:
        for row in islice(reader, MAX_LINE_COUNT + 1):
            table.append(row[:MAX_COLUMN_COUNT])
    except csv.Error as error:
        line_number = len(table) + 1
        raise RosterFileError(
            "roster_malformed", f"line_number={line_number}: {error}", line_number=line_number
        ) from error
    return table


def format_cell(cell: Any) -> str:
    """Return the text that a spreadsheet shows, including the zeros of a format like `00000`."""
    value = cell.value
    if value is None:
        return ""
    if isinstance(value, int | float) and abs(value) >= MAX_EXACT_NUMBER:
        return f"{value:E}"
    if isinstance(value, int | float) and value == int(value):
        width = len(cell.number_format) if set(cell.number_format) == {"0"} else 0
        return str(int(value)).zfill(width)
    return str(value)


def require_uncompressed_size(data: bytes) -> None:
    """`ZipFile` never inflates a member beyond its declared `file_size`."""
    with ZipFile(BytesIO(data)) as archive:
        byte_count = sum(member.file_size for member in archive.infolist())
    if byte_count > MAX_UNCOMPRESSED_MEGABYTES * 2**20:
        raise TooLargeError(
            "roster_workbook_too_large",
            f"the uncompressed workbook exceeds max_megabytes={MAX_UNCOMPRESSED_MEGABYTES}",
            {"max_megabytes": MAX_UNCOMPRESSED_MEGABYTES},
        )


def read_sheet(sheet: Any, line_count: int) -> Table:
    # The declared dimensions of a sheet are unreliable.
    sheet.reset_dimensions()
    rows = islice(sheet.iter_rows(max_col=MAX_COLUMN_COUNT), line_count)
    return [[format_cell(cell) for cell in row] for row in rows]


def read_workbook(data: bytes) -> Table:
    """Read the one visible sheet that has a roster header, or else the first visible sheet."""
    require_uncompressed_size(data)
    with closing(load_workbook(BytesIO(data), read_only=True, data_only=True)) as workbook:
        sheets = [sheet for sheet in workbook.worksheets if sheet.sheet_state == "visible"]
        roster_sheets = [
            sheet
            for sheet in sheets
            if score_header(read_sheet(sheet, MAX_HEADER_LINE_NUMBER)) >= MIN_HEADER_COLUMN_COUNT
        ]
        if len(roster_sheets) > 1:
            sheet_names = ", ".join(sheet.title for sheet in roster_sheets)
            raise RosterFileError(
                "roster_several_sheets",
                f"more than one sheet has a roster header: {sheet_names}",
                sheet_names=sheet_names,
            )
        return read_sheet((roster_sheets or sheets)[0], MAX_LINE_COUNT + 1)


def read_table(data: bytes) -> Table:
    """Return every row, empty ones included, so that an index gives the line number."""
    if not data.startswith(ZIP_SIGNATURE):
        table = read_delimited_text(data)
    else:
        try:
            table = read_workbook(data)
        except ApiError:
            raise
        # openpyxl has no error type of its own: a damaged part can raise anything.
        except Exception as error:
            raise build_format_error() from error
    if len(table) > MAX_LINE_COUNT:
        raise build_row_limit_error()
    return table
