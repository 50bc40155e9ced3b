from typing import Annotated

from fastapi import APIRouter, Query

from pinard.dependencies import CallerDependency
from pinard.presets import service
from pinard.presets.schemas import PresetApplication, PresetQuery, PresetResponse

router = APIRouter(prefix="/presets/midwifery", tags=["presets"])


@router.get("")
def get_preset(query: Annotated[PresetQuery, Query()], caller: CallerDependency) -> PresetResponse:
    with caller.begin() as transaction:
        return service.describe_preset(transaction, query)


@router.post("")
def apply_preset(body: PresetApplication, caller: CallerDependency) -> PresetResponse:
    """Add what is missing. Requirements, goals and forms that exist are left as they are."""
    with caller.begin() as transaction:
        return service.apply_preset(transaction, body)
