"""Exports the submissions of one template with their answers, across its versions."""

from collections.abc import Iterator
from concurrent.futures import ThreadPoolExecutor
from typing import Any
from uuid import UUID

from fastapi.responses import StreamingResponse
from pydantic_core import from_json
from sqlalchemy import Result, Row, select, text

from pinard.database import Transaction
from pinard.exports.answers import ColumnKey, VersionLayout, build_heading, get_column_key
from pinard.exports.csv_export import CSV_LOCALES, escape_formula, stream_formatted_rows
from pinard.exports.labels import translate_label
from pinard.schemas import Language
from pinard.templates.models import Template, TemplateVersion

FETCH_ROW_COUNT = 1000

# In the order of the statement's columns.
RECORD_COLUMN_NAMES = [
    *("full_name", "student_number", "reviewer_name", "review_comment"),
    *("status", "started_on", "submitted_at", "reviewed_at", "is_late", "submission_id"),
    "template_version",
]
SELECT_SUBMISSIONS = text(
    """
    SELECT student.full_name, student.student_number, reviewer.full_name, s.review_comment,
        CASE s.status WHEN 'approved' THEN :approved WHEN 'pending' THEN :pending
            ELSE :rejected END,
        s.started_on::text, to_char(s.submitted_at AT TIME ZONE :timezone, 'YYYY-MM-DD HH24:MI'),
        to_char(s.reviewed_at AT TIME ZONE :timezone, 'YYYY-MM-DD HH24:MI'),
        CASE WHEN s.is_late THEN :true_text ELSE :false_text END,
        s.id::text, s.template_version, s."values"::text
    FROM submissions AS s
    JOIN users AS student ON student.id = s.student_id
    LEFT JOIN users AS reviewer ON reviewer.id = s.reviewer_id
    WHERE s.template_id = :template_id AND s.template_version <= :newest_version
    ORDER BY s.submitted_at, s.id
    """
).execution_options(yield_per=FETCH_ROW_COUNT)


def prefetch_rows(result: Result[*tuple[Any, ...]]) -> Iterator[Row[*tuple[Any, ...]]]:
    """Yield the rows of `result`, while PostgreSQL already produces the next batch."""
    with ThreadPoolExecutor(1) as executor:
        next_batch = executor.submit(result.fetchmany, FETCH_ROW_COUNT)
        while batch := next_batch.result():
            next_batch = executor.submit(result.fetchmany, FETCH_ROW_COUNT)
            yield from batch


def export_submissions(
    transaction: Transaction, template_id: UUID, language: Language
) -> StreamingResponse:
    """The columns are the newest version's fields, then those that only older versions have."""
    locale = CSV_LOCALES[language]
    transaction.get_row(Template, template_id)
    versions = transaction.session.scalars(
        select(TemplateVersion)
        .where(TemplateVersion.template_id == template_id)
        .order_by(TemplateVersion.version.desc())
    ).all()
    heading_by_column: dict[ColumnKey, str] = {}
    for version in versions:
        for field in version.fields:
            heading_by_column.setdefault(get_column_key(field), build_heading(field))
    layout_by_version = {
        version.version: VersionLayout(version.fields, list(heading_by_column), locale)
        for version in versions
    }
    parameters = {
        "template_id": template_id,
        "newest_version": versions[0].version,
        "timezone": transaction.user.department_timezone,
        "true_text": locale.true_text,
        "false_text": locale.false_text,
        **{name: translate_label(name, language) for name in ("approved", "pending", "rejected")},
    }

    def iterate_rows() -> Iterator[list[str | int | None]]:
        yield [
            *(translate_label(name, language) for name in RECORD_COLUMN_NAMES),
            *map(escape_formula, heading_by_column.values()),
        ]
        result = transaction.session.connection().execute(SELECT_SUBMISSIONS, parameters)
        for row in prefetch_rows(result):
            name, number, reviewer, comment, *record_cells, version_number, document = row
            yield [
                *[cell and escape_formula(cell) for cell in (name, number, reviewer, comment)],
                *record_cells,
                version_number,
                *layout_by_version[version_number].list_cells(from_json(document)),
            ]

    return stream_formatted_rows("forms", iterate_rows(), locale)
