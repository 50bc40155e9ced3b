from fastapi import APIRouter

from pinard.dashboard import service
from pinard.dashboard.schemas import DashboardResponse
from pinard.dependencies import CallerDependency

router = APIRouter(tags=["dashboard"])


@router.get("/dashboard")
def get_dashboard(caller: CallerDependency) -> DashboardResponse:
    with caller.begin() as transaction:
        return service.build_dashboard(transaction)
