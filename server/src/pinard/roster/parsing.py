"""Turns the cells of a roster file into rows. It reports what is ambiguous, and guesses nothing."""

import re
import unicodedata
from collections.abc import Sequence

from pinard.roster.errors import RosterFileError
from pinard.roster.headers import Header, count_known_columns, parse_header, require_columns
from pinard.roster.schemas import MAX_ROSTER_ROWS, Roster, RosterRow, RowErrorCode
from pinard.roster.tables import MAX_HEADER_LINE_NUMBER, build_row_limit_error, read_table
from pinard.schemas import normalize_line

INVISIBLE_CHARACTERS = re.compile("[\x00\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]")
# The two ways to keep the zeros of a number in a spreadsheet: `="00417"` and `'00417`.
TEXT_MARKER = re.compile(r"""^(?:="(.*)"|'(\d+))$""")
DAMAGED_NUMBER = re.compile(
    r"""
    \d+([.,]\d+)?E[+-]\d+                       # scientific notation
    | \d+[.,]0+                                 # decimals
    | \d{1,3}([.,\ ]\d{3})+                     # thousands separators
    | \d{4}-\d\d-\d\d(\ .*)? | \d\d?[./]\d\d?[./]\d{4}  # a date
    | \#.*                                      # an error value, such as #REF!
    """,
    re.VERBOSE | re.IGNORECASE,
)
# Letters that a wrong encoding has replaced or split, control characters, or an error value.
DAMAGED_NAME = re.compile("[?\ufffd\x01-\x1f]|[ÃÄÅ][\x80-\xbfŸž–‡œ]|^#")


def clean_cell(cell: str) -> str:
    return TEXT_MARKER.sub(r"\1\2", normalize_line(INVISIBLE_CHARACTERS.sub("", cell)))


def build_row(header: Header, cells: Sequence[str], defaults: dict[str, str]) -> RosterRow:
    values = {
        column: cells[index] if index < len(cells) else ""
        for column, index in header.index_by_column.items()
    }
    values |= {column: values.get(column) or default for column, default in defaults.items()}
    # NFKC turns full-width digits into ASCII digits.
    values["student_number"] = unicodedata.normalize("NFKC", values["student_number"])
    joined_name = f"{values.pop('first_name', '')} {values.pop('last_name', '')}".strip()
    return RosterRow.model_validate(
        {"full_name": joined_name}
        | values
        | {"consultant_email": values.get("consultant_email") or None}
    )


def find_row_error(header: Header, cells: Sequence[str], row: RosterRow) -> RowErrorCode | None:
    if any(cells[len(header.cells) :]):
        return "extra_cells"
    if DAMAGED_NUMBER.fullmatch(row.student_number):
        return "damaged_student_number"
    return "damaged_full_name" if DAMAGED_NAME.search(row.full_name) else None


def parse_roster(data: bytes, default_internship_code: str | None) -> Roster:
    cells_by_line_number = {
        line_number: cells
        for line_number, row in enumerate(read_table(data), start=1)
        if any(row) and any(cells := [cell and clean_cell(cell) for cell in row])
    }
    if not cells_by_line_number:
        raise RosterFileError("roster_empty", "the file has no rows")
    header_line_number = max(
        list(cells_by_line_number)[:MAX_HEADER_LINE_NUMBER],
        key=lambda line_number: count_known_columns(cells_by_line_number[line_number]),
    )
    header = parse_header(header_line_number, cells_by_line_number[header_line_number])
    defaults = {"internship_code": default_internship_code} if default_internship_code else {}
    require_columns(header, defaults)
    # A printed list repeats its header on every page.
    data_rows = {
        line_number: cells
        for line_number, cells in cells_by_line_number.items()
        if line_number > header_line_number and cells != header.cells
    }
    if not data_rows:
        raise RosterFileError("roster_empty", "the file has no rows below its header")
    if len(data_rows) > MAX_ROSTER_ROWS:
        raise build_row_limit_error()
    rows = {
        line_number: build_row(header, cells, defaults) for line_number, cells in data_rows.items()
    }
    error_codes = {
        line_number: error_code
        for line_number, row in rows.items()
        if (error_code := find_row_error(header, data_rows[line_number], row))
    }
    return Roster(rows, error_codes, header.list_ignored_cells())
