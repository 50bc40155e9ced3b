from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.dialects.postgresql import JSONB, aggregate_order_by

from pinard.audit.recording import insert_audited_row, record_events, update_audited_row
from pinard.database import Transaction
from pinard.errors import ConflictError, InvalidInputError
from pinard.templates.models import GoalRule, Template, TemplateVersion
from pinard.templates.rules import replace_rules, require_condition_fields, validate_rules
from pinard.templates.schemas import (
    GoalRuleDefinition,
    TemplateResponse,
    TemplateUpdate,
    TemplateWrite,
)

IS_CURRENT_VERSION = TemplateVersion.version == Template.current_version


def list_template_versions(
    transaction: Transaction, *conditions: ColumnElement[bool]
) -> list[TemplateResponse]:
    rule = func.jsonb_build_object("goal_id", GoalRule.goal_id, "conditions", GoalRule.conditions)
    rules = (
        select(
            func.coalesce(
                func.jsonb_agg(aggregate_order_by(rule, GoalRule.id)),
                func.jsonb_build_array(),
                type_=JSONB,
            )
        )
        .where(GoalRule.template_id == Template.id)
        .scalar_subquery()
    )
    rows = transaction.session.execute(
        select(
            Template.__table__,
            TemplateVersion.version,
            TemplateVersion.title,
            TemplateVersion.fields,
            IS_CURRENT_VERSION.label("is_current"),
            rules.label("goal_rules"),
        )
        .join(TemplateVersion, TemplateVersion.template_id == Template.id)
        .where(*conditions)
        .order_by(TemplateVersion.title, Template.id, TemplateVersion.version)
    )
    return [TemplateResponse.model_validate(row) for row in rows]


def list_templates(transaction: Transaction, internship_id: UUID | None) -> list[TemplateResponse]:
    conditions = [Template.internship_id == internship_id] if internship_id else []
    return list_template_versions(transaction, IS_CURRENT_VERSION, *conditions)


def get_template(transaction: Transaction, template_id: UUID) -> TemplateResponse:
    transaction.get_row(Template, template_id)
    return list_template_versions(transaction, IS_CURRENT_VERSION, Template.id == template_id)[0]


def validate_field_keys(
    transaction: Transaction, template: Template, request: TemplateWrite
) -> None:
    """A key is unique, and has one type in all versions, so that exports can share a column."""
    earlier_versions = transaction.session.scalars(
        select(TemplateVersion.fields).where(TemplateVersion.template_id == template.id)
    )
    type_by_key = {field["key"]: field["type"] for fields in earlier_versions for field in fields}
    seen_keys = set()
    for index, field in enumerate(request.fields):
        if field.key in seen_keys:
            raise InvalidInputError({f"fields.{index}.key": "duplicate_key"})
        if type_by_key.get(field.key, field.type) != field.type:
            raise InvalidInputError({f"fields.{index}.type": "type_changed"})
        seen_keys.add(field.key)


def write_version(
    transaction: Transaction,
    template: Template,
    request: TemplateWrite,
    rules: list[GoalRuleDefinition],
) -> None:
    validate_field_keys(transaction, template, request)
    validate_rules(transaction, template, request.fields, rules)
    fields = require_condition_fields(request.fields, rules)
    transaction.insert_row(
        TemplateVersion,
        template_id=template.id,
        version=template.current_version,
        title=request.title,
        fields=[field.model_dump(exclude_defaults=True) for field in fields],
        created_at=transaction.now,
    )
    replace_rules(transaction, template, rules)


def create_template(
    transaction: Transaction, request: TemplateWrite, preset_key: str | None = None
) -> TemplateResponse:
    template = insert_audited_row(
        transaction,
        "template",
        Template,
        internship_id=request.internship_id,
        current_version=1,
        icon=request.icon or "document-text",
        preset_key=preset_key,
    )
    write_version(transaction, template, request, request.goal_rules or [])
    return get_template(transaction, template.id)


def create_template_version(
    transaction: Transaction, template_id: UUID, request: TemplateWrite
) -> TemplateResponse:
    template = transaction.get_row(Template, template_id, lock=True)
    if request.internship_id != template.internship_id:
        raise InvalidInputError({"internship_id": "immutable"})
    if request.base_version not in (None, template.current_version):
        raise ConflictError(
            "template_changed",
            f"base_version={request.base_version} does not match "
            f"stored version={template.current_version}",
        )
    rules = request.goal_rules
    if rules is None:
        rules = get_template(transaction, template_id).goal_rules
    version = template.current_version + 1
    changes: dict[str, Any] = {"current_version": version, "icon": request.icon or template.icon}
    transaction.update_row(template, changes)
    write_version(transaction, template, request, rules)
    record_events(transaction, "template", [template_id], "updated", {"version": version})
    return get_template(transaction, template_id)


def update_template(
    transaction: Transaction, template_id: UUID, request: TemplateUpdate
) -> TemplateResponse:
    template = transaction.get_row(Template, template_id, lock=True)
    update_audited_row(transaction, "template", template, request.get_changes())
    return get_template(transaction, template_id)
