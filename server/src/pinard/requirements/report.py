"""The head's table of students by requirement."""

from collections.abc import Sequence
from typing import Any

from fastapi import Response
from sqlalchemy import Row, select

from pinard.database import Transaction
from pinard.exports.csv_export import build_csv_response
from pinard.exports.labels import translate_label
from pinard.requirements.schemas import (
    GraduationQuery,
    GraduationReport,
    GraduationRow,
    GraduationSummary,
    RequirementCell,
)
from pinard.requirements.service import list_requirements
from pinard.requirements.totals import load_counts
from pinard.schemas import Language
from pinard.users.models import User
from pinard.users.roles import require_role

StudentRow = Row[*tuple[Any, ...]]

CSV_COLUMN_NAMES = ("student_number", "full_name", "graduation_year", "short_count")


def list_active_students(transaction: Transaction) -> Sequence[StudentRow]:
    require_role(transaction, "head")
    return transaction.session.execute(
        select(User.id, User.full_name, User.student_number, User.graduation_year)
        .where(User.role == "student", User.active)
        .order_by(User.student_number, User.id)
    ).all()


def list_graduation_years(students: Sequence[StudentRow]) -> list[int]:
    return sorted({student.graduation_year for student in students} - {None})


def find_next_class(transaction: Transaction, students: Sequence[StudentRow]) -> int | None:
    years = list_graduation_years(students)
    return next((year for year in years if year >= transaction.today.year), None)


def filter_by_year(students: Sequence[StudentRow], year: int | None) -> list[StudentRow]:
    return [student for student in students if year in (None, student.graduation_year)]


def build_graduation_report(transaction: Transaction, query: GraduationQuery) -> GraduationReport:
    all_students = list_active_students(transaction)
    year = query.graduation_year
    if year is None and query.is_next_class:
        year = find_next_class(transaction, all_students)
    students = filter_by_year(all_students, year)
    requirements = [item for item in list_requirements(transaction) if item.active]
    counts_by_student = load_counts(transaction, [student.id for student in students])
    rows = []
    for student in students:
        counts = counts_by_student[student.id]
        cells = [
            RequirementCell(
                total_count=counts[item.id].total_count,
                prior_count=counts[item.id].prior_count,
                is_met=counts.meets_requirement(item),
            )
            for item in requirements
        ]
        short_count = counts.count_short_requirements(requirements)
        rows.append(GraduationRow(**student._asdict(), short_count=short_count, cells=cells))
    return GraduationReport(
        graduation_year=year,
        graduation_years=list_graduation_years(all_students),
        requirements=requirements,
        students=rows,
    )


def summarize_next_class(transaction: Transaction) -> GraduationSummary:
    """Count the class that graduates next, since every earlier-year student is still short."""
    all_students = list_active_students(transaction)
    year = find_next_class(transaction, all_students)
    student_ids = [student.id for student in filter_by_year(all_students, year)]
    requirements = list_requirements(transaction)
    all_counts = load_counts(transaction, student_ids).values() if requirements else []
    return GraduationSummary(
        graduation_year=year,
        student_count=len(student_ids),
        short_student_count=sum(
            counts.count_short_requirements(requirements) > 0 for counts in all_counts
        ),
    )


def export_graduation_report(report: GraduationReport, language: Language) -> Response:
    prior_label = translate_label("prior_count", language)
    header = [
        *(translate_label(name, language) for name in CSV_COLUMN_NAMES),
        *(f"{item.title} ({item.target_count})" for item in report.requirements),
        *(f"{item.title}: {prior_label}" for item in report.requirements),
    ]
    rows = (
        [
            student.student_number,
            student.full_name,
            student.graduation_year,
            student.short_count,
            *(cell.total_count for cell in student.cells),
            *(cell.prior_count for cell in student.cells),
        ]
        for student in report.students
    )
    return build_csv_response("graduation", header, rows, language)
