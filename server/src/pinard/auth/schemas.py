from typing import Annotated

from pydantic import Field

from pinard.schemas import Email, RequestModel, ResponseModel, Text


class CodeRequest(RequestModel):
    email: Email


class VerifyRequest(CodeRequest):
    code: Annotated[Text, Field(max_length=40)]


class TokenResponse(ResponseModel):
    token: str
