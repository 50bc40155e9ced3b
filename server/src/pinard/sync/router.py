from typing import Annotated

from fastapi import APIRouter, Header, Response

from pinard.dependencies import CallerDependency
from pinard.sync import service
from pinard.sync.schemas import Snapshot

router = APIRouter(tags=["sync"])


@router.get("/sync", response_model=Snapshot, responses={304: {"description": "Unchanged"}})
def get_snapshot(
    caller: CallerDependency, if_none_match: Annotated[str | None, Header()] = None
) -> Response:
    with caller.begin() as transaction:
        etag = service.compute_etag(transaction)
        headers = {"ETag": etag}
        if if_none_match == etag:
            return Response(status_code=304, headers=headers)
        content = service.build_snapshot_json(transaction)
    return Response(content, media_type="application/json", headers=headers)
