"""Decides whether an upload that is not a replay may be stored."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import date
from functools import lru_cache
from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import Row, Text, any_, bindparam, func, select

from pinard.database import Transaction
from pinard.enrollments.models import Enrollment
from pinard.errors import ForbiddenError, InvalidInputError
from pinard.internships.models import Internship
from pinard.submissions.models import Submission
from pinard.submissions.schemas import SubmissionUpload
from pinard.templates.fields import FieldDefinition
from pinard.templates.models import Template, TemplateVersion
from pinard.templates.values import find_value_errors


@dataclass(frozen=True)
class UploadTarget:
    """A template version, as one enrollment of the student may use it."""

    enrollment_status: str
    start_date: date
    end_date: date
    late_upload_until: date
    fields: list[FieldDefinition]


TargetKey = tuple[UUID, UUID, int]
FIELDS_ADAPTER = TypeAdapter(list[FieldDefinition])
SELECT_TARGETS = (
    select(
        Enrollment.id.label("enrollment_id"),
        Enrollment.status.label("enrollment_status"),
        Internship.start_date,
        Internship.end_date,
        Internship.late_upload_until,
        TemplateVersion.template_id,
        TemplateVersion.version.label("template_version"),
        TemplateVersion.fields.cast(Text).label("fields_json"),
    )
    .join(Internship, Internship.id == Enrollment.internship_id)
    .join(Template, Template.internship_id == Internship.id)
    .join(TemplateVersion, TemplateVersion.template_id == Template.id)
    .where(
        Enrollment.student_id == func.get_user_id(),
        Template.id == any_(bindparam("template_ids")),
    )
)


def get_target_key(upload: SubmissionUpload | Submission | Row[*tuple[Any, ...]]) -> TargetKey:
    return upload.enrollment_id, upload.template_id, upload.template_version


@lru_cache(maxsize=64)
def parse_fields(fields_json: str) -> list[FieldDefinition]:
    return FIELDS_ADAPTER.validate_json(fields_json)


def load_targets(
    transaction: Transaction, uploads: Sequence[SubmissionUpload]
) -> dict[TargetKey, UploadTarget]:
    template_ids = list({upload.template_id for upload in uploads})
    rows = transaction.session.connection().execute(SELECT_TARGETS, {"template_ids": template_ids})
    return {
        get_target_key(row): UploadTarget(
            row.enrollment_status,
            row.start_date,
            row.end_date,
            row.late_upload_until,
            parse_fields(row.fields_json),
        )
        for row in rows
    }


def require_open_enrollment(target: UploadTarget, today: date) -> None:
    if target.enrollment_status == "withdrawn":
        raise ForbiddenError("the enrollment has status=withdrawn", "enrollment_withdrawn")
    if today > target.late_upload_until:
        raise ForbiddenError(
            f"today={today} is after late_upload_until={target.late_upload_until}",
            "upload_period_ended",
        )


def validate_started_on(target: UploadTarget, started_on: date, today: date) -> None:
    if not target.start_date <= started_on <= min(target.end_date, today):
        raise InvalidInputError({"started_on": "out_of_range"}, "started_on_out_of_range")


def validate_answers(
    target: UploadTarget, answers: dict[str, Any], today: date, redacted_keys: Collection[str]
) -> None:
    if errors := find_value_errors(target.fields, answers, today, redacted_keys):
        raise InvalidInputError(errors, "invalid_values")
