from uuid import UUID

from fastapi import APIRouter

from pinard.dependencies import CallerDependency
from pinard.schemas import Page
from pinard.templates import rule_preview, service
from pinard.templates.schemas import (
    GoalCountChange,
    RulePreviewRequest,
    TemplateResponse,
    TemplateUpdate,
    TemplateWrite,
)

router = APIRouter(prefix="/templates", tags=["templates"])


@router.get("")
def list_templates(
    caller: CallerDependency, internship_id: UUID | None = None
) -> Page[TemplateResponse]:
    with caller.begin() as transaction:
        return Page(items=service.list_templates(transaction, internship_id))


@router.post("")
def create_template(body: TemplateWrite, caller: CallerDependency) -> TemplateResponse:
    with caller.begin() as transaction:
        return service.create_template(transaction, body)


@router.get("/{template_id}")
def get_template(template_id: UUID, caller: CallerDependency) -> TemplateResponse:
    with caller.begin() as transaction:
        return service.get_template(transaction, template_id)


@router.put("/{template_id}")
def create_template_version(
    template_id: UUID, body: TemplateWrite, caller: CallerDependency
) -> TemplateResponse:
    with caller.begin() as transaction:
        return service.create_template_version(transaction, template_id, body)


@router.patch("/{template_id}")
def update_template(
    template_id: UUID, body: TemplateUpdate, caller: CallerDependency
) -> TemplateResponse:
    with caller.begin() as transaction:
        return service.update_template(transaction, template_id, body)


@router.post("/{template_id}/rule-preview")
def preview_rules(
    template_id: UUID, body: RulePreviewRequest, caller: CallerDependency
) -> Page[GoalCountChange]:
    """List the goals whose counts `goal_rules` would change."""
    with caller.begin() as transaction:
        return Page(items=rule_preview.preview_rules(transaction, template_id, body))
