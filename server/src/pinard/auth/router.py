from fastapi import APIRouter, Request

from pinard.auth import service
from pinard.auth.schemas import CodeRequest, TokenResponse, VerifyRequest
from pinard.dependencies import CallerDependency, LanguageDependency, ResourcesDependency
from pinard.schemas import ResponseModel

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/code", status_code=202)
async def request_code(
    body: CodeRequest,
    request: Request,
    resources: ResourcesDependency,
    language: LanguageDependency,
) -> ResponseModel:
    client_address = request.client.host if request.client else "unknown"
    await service.send_code(resources, body.email, client_address, language)
    return ResponseModel()


@router.post("/verify")
def verify_code(body: VerifyRequest, resources: ResourcesDependency) -> TokenResponse:
    return TokenResponse(token=service.verify_code(resources, body.email, body.code))


@router.post("/sign-out")
def sign_out(caller: CallerDependency) -> ResponseModel:
    service.revoke_session(caller)
    return ResponseModel()
