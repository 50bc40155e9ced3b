"""Goal rules: which answers make a submission count toward which goal."""

from collections.abc import Sequence

from sqlalchemy import delete, insert, select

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
    """Write the difference in at most two statements, because each recounts the template."""
    session = transaction.session
    rule_by_id = {
        row.id: GoalRuleDefinition(goal_id=row.goal_id, conditions=row.conditions)
        for row in session.scalars(select(GoalRule).where(GoalRule.template_id == template.id))
    }
    if removed_ids := [rule_id for rule_id, rule in rule_by_id.items() if rule not in rules]:
        session.execute(delete(GoalRule).where(GoalRule.id.in_(removed_ids)))
    added_rows = [
        {"department_id": template.department_id, "template_id": template.id, **rule.model_dump()}
        for index, rule in enumerate(rules)
        if rule not in rules[:index] and rule not in rule_by_id.values()
    ]
    if added_rows:
        session.execute(insert(GoalRule).values(added_rows))
