from typing import Annotated

from fastapi import APIRouter, Query

from pinard.audit import service
from pinard.audit.schemas import AuditEventResponse, AuditQuery
from pinard.dependencies import CallerDependency
from pinard.schemas import Page

router = APIRouter(tags=["audit"])


@router.get("/audit-events")
def list_audit_events(
    query: Annotated[AuditQuery, Query()], caller: CallerDependency
) -> Page[AuditEventResponse]:
    with caller.begin() as transaction:
        return service.list_audit_events(transaction, query)
