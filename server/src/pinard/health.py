from typing import Literal

from fastapi import APIRouter
from sqlalchemy import text

from pinard.dependencies import ResourcesDependency
from pinard.schemas import ResponseModel

router = APIRouter(tags=["health"])


class HealthResponse(ResponseModel):
    status: Literal["ok"] = "ok"


@router.get("/health")
def get_health(resources: ResourcesDependency) -> HealthResponse:
    with resources.engine.connect() as connection:
        connection.execute(text("SELECT 1"))
    return HealthResponse()
