"""Goal rules: which answers make a submission count toward which goal."""

from collections.abc import Sequence

from sqlalchemy import delete, select

from pinard.database import Transaction
from pinard.errors import InvalidInputError
from pinard.goals.models import Goal
from pinard.templates.fields import FieldDefinition
from pinard.templates.models import GoalRule, Template
from pinard.templates.schemas import GoalRuleDefinition
from pinard.templates.values import VALIDATOR_BY_TYPE, is_answered

CONDITION_FIELD_TYPES = ("choice", "multi_choice", "checkbox")


def validate_rules(
    transaction: Transaction,
    template: Template,
    fields: Sequence[FieldDefinition],
    rules: Sequence[GoalRuleDefinition],
) -> None:
    goal_ids = set(
        transaction.session.scalars(
            select(Goal.id).where(Goal.internship_id == template.internship_id)
        )
    )
    field_by_key = {field.key: field for field in fields}
    errors = {}
    for index, rule in enumerate(rules):
        if rule.goal_id not in goal_ids:
            errors[f"goal_rules.{index}.goal_id"] = "unknown_goal"
        for key, value in rule.conditions.items():
            field = field_by_key.get(key)
            path = f"goal_rules.{index}.conditions.{key}"
            if field is None or field.type not in CONDITION_FIELD_TYPES:
                errors[path] = "unknown_field"
            elif not is_answered(value) or VALIDATOR_BY_TYPE[field.type](
                field, value, transaction.today
            ):
                errors[path] = "invalid"
    if errors:
        raise InvalidInputError(errors)


def require_condition_fields(
    fields: Sequence[FieldDefinition], rules: Sequence[GoalRuleDefinition]
) -> list[FieldDefinition]:
    """Mark the fields that a rule names as required, since a blank answer could never match."""
    keys = {key for rule in rules for key in rule.conditions}
    return [
        field.model_copy(update={"required": True}) if field.key in keys else field
        for field in fields
    ]


def replace_rules(
    transaction: Transaction, template: Template, rules: Sequence[GoalRuleDefinition]
) -> None:
    """Write only the difference, because each written rule recounts the template's submissions."""
    session = transaction.session
    stored_rules = session.scalars(select(GoalRule).where(GoalRule.template_id == template.id))
    kept_rules = []
    for row in stored_rules.all():
        rule = GoalRuleDefinition(goal_id=row.goal_id, conditions=row.conditions)
        if rule in rules:
            kept_rules.append(rule)
        else:
            session.execute(delete(GoalRule).where(GoalRule.id == row.id))
    for rule in rules:
        if rule not in kept_rules:
            transaction.insert_row(GoalRule, template_id=template.id, **rule.model_dump())
            kept_rules.append(rule)
