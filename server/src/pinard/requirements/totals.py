"""Compares the counts of `count_requirement_totals` with the requirements."""

from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import text

from pinard.database import Transaction
from pinard.requirements.access import require_visible_student
from pinard.requirements.schemas import (
    AlternativeProgress,
    RequirementProgress,
    RequirementResponse,
)
from pinard.requirements.service import list_requirements

COUNT_TOTALS = text("SELECT * FROM count_requirement_totals(CAST(:student_ids AS uuid[]))")


class Counts(NamedTuple):
    approved_count: int = 0
    pending_count: int = 0
    prior_count: int = 0

    @property
    def total_count(self) -> int:
        return self.approved_count + self.prior_count


class StudentCounts(dict[UUID, Counts]):
    """The counts of one student by requirement id."""

    def __missing__(self, _: UUID) -> Counts:
        return Counts()

    def meets_requirement(self, requirement: RequirementResponse) -> bool:
        total_count = self[requirement.id].total_count
        alternative = requirement.alternative
        return total_count >= requirement.target_count or (
            alternative is not None
            and total_count >= alternative.target_count
            and self[alternative.other_requirement_id].total_count >= alternative.other_count
        )

    def count_short_requirements(self, requirements: Sequence[RequirementResponse]) -> int:
        return sum(
            item.active and item.is_mandatory and not self.meets_requirement(item)
            for item in requirements
        )


def load_counts(transaction: Transaction, student_ids: Sequence[UUID]) -> dict[UUID, StudentCounts]:
    counts_by_student = {student_id: StudentCounts() for student_id in student_ids}
    rows = transaction.session.execute(COUNT_TOTALS, {"student_ids": list(student_ids)})
    for student_id, requirement_id, *counts in rows:
        counts_by_student[student_id][requirement_id] = Counts(*counts)
    return counts_by_student


def build_progress(
    requirement: RequirementResponse, counts: StudentCounts, title_by_id: dict[UUID, str]
) -> RequirementProgress:
    total_count = counts[requirement.id].total_count
    is_met = counts.meets_requirement(requirement)
    alternative = None
    if requirement.alternative:
        other_id = requirement.alternative.other_requirement_id
        alternative = AlternativeProgress(
            **dict(requirement.alternative),
            other_title=title_by_id[other_id],
            other_total_count=counts[other_id].total_count,
        )
    return RequirementProgress(
        **requirement.model_dump(exclude={"alternative", "active"}),
        **counts[requirement.id]._asdict(),
        total_count=total_count,
        remaining_count=0 if is_met else requirement.target_count - total_count,
        is_met=is_met,
        alternative=alternative,
    )


def list_requirement_progress(
    transaction: Transaction, student_id: UUID
) -> list[RequirementProgress]:
    require_visible_student(transaction, student_id)
    requirements = list_requirements(transaction)
    title_by_id = {item.id: item.title for item in requirements}
    counts = load_counts(transaction, [student_id])[student_id]
    return [build_progress(item, counts, title_by_id) for item in requirements if item.active]
