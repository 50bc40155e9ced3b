from uuid import UUID

from pydantic import BaseModel, Field

from pinard.goals.schemas import TargetCount
from pinard.schemas import Language, RequestModel, ResponseModel
from pinard.templates.fields import FieldKey
from pinard.templates.schemas import TemplateIcon


class PresetQuery(BaseModel):
    internship_id: UUID | None = None
    language: Language | None = Field(default=None, description="Defaults to the department's.")


class PresetApplication(RequestModel):
    """Always adds the requirements. `form_keys` needs `internship_id`."""

    internship_id: UUID | None = None
    language: Language | None = Field(default=None, description="Defaults to the department's.")
    form_keys: list[FieldKey] = Field(default=[], max_length=100)
    goal_targets: dict[FieldKey, TargetCount] = Field(
        default={}, description="The target of each new goal, by requirement key."
    )


class PresetRequirementResponse(ResponseModel):
    key: str
    title: str
    target_count: int
    goal_target_count: int
    is_added: bool
    has_goal: bool = Field(description="The internship already has an active goal for it.")


class PresetFormResponse(ResponseModel):
    key: str
    title: str
    icon: TemplateIcon
    field_count: int
    requirement_keys: list[str]
    is_added: bool


class PresetResponse(ResponseModel):
    language: Language
    requirements: list[PresetRequirementResponse]
    forms: list[PresetFormResponse]
