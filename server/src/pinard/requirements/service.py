from typing import Any
from uuid import UUID

from sqlalchemy import func, select

from pinard.audit.recording import insert_audited_row, update_audited_row
from pinard.database import Transaction
from pinard.errors import InvalidInputError
from pinard.requirements.models import Requirement
from pinard.requirements.schemas import (
    Alternative,
    RequirementCreate,
    RequirementResponse,
    RequirementUpdate,
)


def build_response(row: Requirement) -> RequirementResponse:
    alternative = None
    if row.alternative_requirement_id:
        alternative = {
            "target_count": row.alternative_target_count,
            "other_requirement_id": row.alternative_requirement_id,
            "other_count": row.alternative_other_count,
        }
    return RequirementResponse.model_validate(vars(row) | {"alternative": alternative})


def build_alternative_columns(alternative: Alternative | None) -> dict[str, Any]:
    return {
        "alternative_target_count": alternative.target_count if alternative else None,
        "alternative_requirement_id": alternative.other_requirement_id if alternative else None,
        "alternative_other_count": alternative.other_count if alternative else None,
    }


def validate_alternative(row: Requirement) -> None:
    if row.alternative_requirement_id == row.id:
        raise InvalidInputError({"alternative.other_requirement_id": "same_requirement"})
    if (row.alternative_target_count or 0) >= row.target_count:
        raise InvalidInputError({"alternative.target_count": "not_below_target"})


def list_requirements(transaction: Transaction) -> list[RequirementResponse]:
    statement = select(Requirement).order_by(Requirement.sort_index, Requirement.id)
    return [build_response(row) for row in transaction.session.scalars(statement)]


def create_requirement(
    transaction: Transaction, request: RequirementCreate, preset_key: str | None = None
) -> RequirementResponse:
    row = insert_audited_row(
        transaction,
        "requirement",
        Requirement,
        **request.model_dump(exclude={"alternative"}),
        **build_alternative_columns(request.alternative),
        preset_key=preset_key,
        sort_index=transaction.session.scalar(select(func.count(Requirement.id))),
    )
    validate_alternative(row)
    return build_response(row)


def update_requirement(
    transaction: Transaction, requirement_id: UUID, request: RequirementUpdate
) -> RequirementResponse:
    row = transaction.get_row(Requirement, requirement_id, lock=True)
    changes = request.get_changes("alternative")
    if "alternative" in changes:
        del changes["alternative"]
        changes |= build_alternative_columns(request.alternative)
    update_audited_row(transaction, "requirement", row, changes)
    validate_alternative(row)
    return build_response(row)
