from uuid import UUID

from sqlalchemy import select

from pinard.database import Transaction
from pinard.errors import InvalidInputError
from pinard.goals.models import Goal
from pinard.goals.schemas import GoalCreate
from pinard.goals.service import create_goal
from pinard.internships.models import Internship
from pinard.presets.content import Preset, PresetForm, load_preset
from pinard.presets.schemas import (
    PresetApplication,
    PresetFormResponse,
    PresetQuery,
    PresetRequirementResponse,
    PresetResponse,
)
from pinard.requirements.models import Requirement
from pinard.requirements.schemas import Alternative, RequirementCreate, RequirementUpdate
from pinard.requirements.service import create_requirement, update_requirement
from pinard.templates.models import Template
from pinard.templates.schemas import GoalRuleDefinition, TemplateWrite
from pinard.templates.service import create_template
from pinard.users.roles import require_role


def load_requirements(transaction: Transaction) -> dict[str, Requirement]:
    rows = transaction.session.scalars(select(Requirement))
    return {row.preset_key: row for row in rows if row.preset_key}


def load_goal_ids(transaction: Transaction, internship_id: UUID | None) -> dict[str, UUID]:
    """Return the first active goal of the internship for each requirement key."""
    rows = transaction.session.execute(
        select(Requirement.preset_key, Goal.id)
        .join(Goal, Goal.requirement_id == Requirement.id)
        .where(Goal.internship_id == internship_id, Goal.active)
        .order_by(Goal.sort_index.desc())
    )
    return {key: goal_id for key, goal_id in rows if key}


def load_form_keys(transaction: Transaction, internship_id: UUID | None) -> set[str | None]:
    statement = select(Template.preset_key).where(Template.internship_id == internship_id)
    return set(transaction.session.scalars(statement))


def describe_preset(transaction: Transaction, query: PresetQuery) -> PresetResponse:
    require_role(transaction, "head")
    if query.internship_id:
        transaction.get_row(Internship, query.internship_id)
    language = query.language or transaction.user.department_language
    preset = load_preset(language)
    stored = load_requirements(transaction)
    goal_ids = load_goal_ids(transaction, query.internship_id)
    form_keys = load_form_keys(transaction, query.internship_id)
    return PresetResponse(
        language=language,
        requirements=[
            PresetRequirementResponse(
                key=key,
                title=stored.get(key, item).title,
                target_count=stored.get(key, item).target_count,
                goal_target_count=item.goal_target_count,
                is_added=key in stored,
                has_goal=key in goal_ids,
            )
            for key, item in preset.requirements.items()
        ],
        forms=[
            PresetFormResponse(
                key=key,
                title=form.title,
                icon=form.icon,
                field_count=len(form.fields),
                requirement_keys=form.list_requirement_keys(),
                is_added=key in form_keys,
            )
            for key, form in preset.forms.items()
        ],
    )


def add_requirements(transaction: Transaction, preset: Preset) -> dict[str, Requirement]:
    """Create the missing requirements. One that a head has typed with the same title is reused."""
    stored = load_requirements(transaction)
    typed_rows = transaction.session.scalars(select(Requirement).filter_by(preset_key=None))
    typed_by_title = {row.title.casefold(): row for row in typed_rows}
    alternatives = {}
    for key, item in preset.requirements.items():
        if key in stored:
            continue
        if typed_row := typed_by_title.get(item.title.casefold()):
            transaction.update_row(typed_row, {"preset_key": key})
            continue
        values = item.model_dump(include={"title", "target_count", "is_mandatory"})
        create_requirement(transaction, RequirementCreate(**values), key)
        if item.alternative:
            alternatives[key] = item.alternative
    stored = load_requirements(transaction)
    for key, option in alternatives.items():
        alternative = Alternative(
            target_count=option.target_count,
            other_requirement_id=stored[option.other_key].id,
            other_count=option.other_count,
        )
        update_requirement(transaction, stored[key].id, RequirementUpdate(alternative=alternative))
    return stored


def build_template(
    form: PresetForm, internship_id: UUID, goal_ids: dict[str, UUID]
) -> TemplateWrite:
    return TemplateWrite(
        internship_id=internship_id,
        title=form.title,
        icon=form.icon,
        fields=form.fields,
        goal_rules=[
            GoalRuleDefinition(
                goal_id=goal_ids[rule.requirement_key], conditions={"part": part, **rule.conditions}
            )
            for rule in form.rules
            for part in rule.parts
        ],
    )


def validate_application(preset: Preset, request: PresetApplication) -> None:
    if request.form_keys and request.internship_id is None:
        raise InvalidInputError({"internship_id": "required"})
    if not set(request.form_keys) <= preset.forms.keys():
        raise InvalidInputError({"form_keys": "unknown_form"})
    if not request.goal_targets.keys() <= preset.requirements.keys():
        raise InvalidInputError({"goal_targets": "unknown_requirement"})


def apply_preset(transaction: Transaction, request: PresetApplication) -> PresetResponse:
    require_role(transaction, "head")
    preset = load_preset(request.language or transaction.user.department_language)
    validate_application(preset, request)
    # Serialises concurrent requests, so that the second finds the rows of the first.
    transaction.lock_department("preset")
    requirements = add_requirements(transaction, preset)
    if internship_id := request.internship_id:
        new_keys = set(request.form_keys) - load_form_keys(transaction, internship_id)
        new_forms = {key: form for key, form in preset.forms.items() if key in new_keys}
        linked_keys = {key for form in new_forms.values() for key in form.list_requirement_keys()}
        goal_ids = load_goal_ids(transaction, internship_id)
        for key, item in preset.requirements.items():
            if key in linked_keys and key not in goal_ids:
                goal = GoalCreate(
                    internship_id=internship_id,
                    title=requirements[key].title,
                    target_count=request.goal_targets.get(key, item.goal_target_count),
                    requirement_id=requirements[key].id,
                )
                goal_ids[key] = create_goal(transaction, goal).id
        for key, form in new_forms.items():
            create_template(transaction, build_template(form, internship_id, goal_ids), key)
    query = PresetQuery(internship_id=request.internship_id, language=request.language)
    return describe_preset(transaction, query)
