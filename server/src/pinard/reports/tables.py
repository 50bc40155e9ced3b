"""The CSV layout of each report."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import datetime
from zoneinfo import ZoneInfo

from fastapi.responses import StreamingResponse
from pydantic import BaseModel

from pinard.exports.csv_export import Cell, build_csv_response
from pinard.exports.labels import translate_label
from pinard.reports.schemas import GoalReportRow, StudentReportRow
from pinard.schemas import Language


@dataclass(frozen=True)
class Table:
    file_stem: str
    # Each is an attribute of the report's rows and a key of `LABELS`.
    column_names: Sequence[str]


STUDENT_TABLE = Table(
    "students",
    [
        *("full_name", "student_number", "email", "internship_code", "consultant_name"),
        *("approved_count", "pending_count", "rejected_count", "met_goal_count", "goal_count"),
        *("goals_met_percent", "progress_percent", "behind_goal_count", "last_submitted_on"),
    ],
)
GOAL_TABLE = Table(
    "goals",
    [
        *("title", "target_count", "student_count", "met_student_count"),
        *("approved_count", "pending_count"),
    ],
)
WEEKLY_REVIEW_TABLE = Table("weekly-reviews", ["week_start", "approved_count", "rejected_count"])
WEEKLY_SUBMISSION_TABLE = Table(
    "weekly-forms", ["week_start", "approved_count", "pending_count", "rejected_count"]
)
INTERNSHIP_TABLE = Table(
    "internships",
    [
        *("code", "site_name", "unit", "term", "start_date", "end_date", "student_count"),
        *("behind_student_count", "progress_percent", "approved_count", "pending_count"),
        *("reviewed_count", "rejection_percent"),
    ],
)
CONSULTANT_TABLE = Table(
    "consultants",
    [
        *("full_name", "student_count", "pending_count", "oldest_submitted_at"),
        *("reviewed_count", "median_review_hours", "rejection_percent"),
    ],
)


@dataclass(frozen=True)
class TableWriter:
    language: Language
    timezone: ZoneInfo

    def export_table(self, table: Table, rows: Iterable[BaseModel]) -> StreamingResponse:
        cells = (self._list_cells(table, row) for row in rows)
        return build_csv_response(table.file_stem, self._list_labels(table), cells, self.language)

    def export_students(
        self, rows: Iterable[StudentReportRow], goals: Sequence[GoalReportRow]
    ) -> StreamingResponse:
        """Append one column of approved counts for each of `goals`."""
        header = [*self._list_labels(STUDENT_TABLE), *(goal.title for goal in goals)]
        cells = (
            self._list_cells(STUDENT_TABLE, row)
            + [row.approved_count_by_goal_id.get(str(goal.id), 0) for goal in goals]
            for row in rows
        )
        return build_csv_response(STUDENT_TABLE.file_stem, header, cells, self.language)

    def _list_labels(self, table: Table) -> list[str]:
        return [translate_label(name, self.language) for name in table.column_names]

    def _list_cells(self, table: Table, row: BaseModel) -> list[Cell]:
        values = {name: getattr(row, name) for name in table.column_names}
        if values.get("full_name", "") is None:
            values["full_name"] = translate_label("no_consultant", self.language)
        return [
            value.astimezone(self.timezone) if isinstance(value, datetime) else value
            for value in values.values()
        ]
