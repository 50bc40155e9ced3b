from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StrictBool

from pinard.schemas import RequestModel, ResponseModel, Title, UpdateModel
from pinard.templates.fields import FieldDefinition, FieldKey

MAX_FIELD_COUNT = 100

TemplateIcon = Literal[
    "document-text", "heart", "pulse", "happy", "woman", "time", "medkit", "people"
]


class GoalRuleDefinition(RequestModel):
    goal_id: UUID
    conditions: dict[FieldKey, StrictBool | Title | list[Title]] = Field(default_factory=dict)


class TemplateWrite(RequestModel):
    internship_id: UUID
    title: Title
    icon: TemplateIcon | None = None
    fields: Annotated[list[FieldDefinition], Field(min_length=1, max_length=MAX_FIELD_COUNT)]
    goal_rules: Annotated[list[GoalRuleDefinition], Field(max_length=100)] | None = Field(
        default=None, description="Replaces the rules of the template; null keeps them."
    )
    base_version: int | None = Field(
        default=None, description="The version that was edited; 409 if it is no longer current."
    )


class RulePreviewRequest(RequestModel):
    goal_rules: Annotated[list[GoalRuleDefinition], Field(max_length=100)]


class GoalCountChange(ResponseModel):
    """The submissions of one template that count toward a goal, before and after a change."""

    goal_id: UUID
    title: str
    approved_count_before: int
    approved_count_after: int
    pending_count_before: int
    pending_count_after: int
    student_count: int = Field(
        description="Students with a submission that starts or stops counting."
    )


class TemplateUpdate(UpdateModel):
    active: bool | None = None


class TemplateResponse(ResponseModel):
    id: UUID
    internship_id: UUID
    version: int
    is_current: bool
    title: str
    icon: TemplateIcon
    preset_key: str | None
    active: bool
    fields: list[FieldDefinition]
    goal_rules: list[GoalRuleDefinition]
