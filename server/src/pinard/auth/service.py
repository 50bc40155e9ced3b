"""Sign-in by one-time code. The limits and the attempt count are in `20_sign_in.sql`."""

import hmac
import secrets
from uuid import UUID, uuid4

from fastapi.concurrency import run_in_threadpool
from sqlalchemy import func, select, text

from pinard.auth.tokens import TokenClaims, encode_token
from pinard.dependencies import Caller, Resources
from pinard.errors import ApiError, ForbiddenError, RateLimitError, UnavailableError
from pinard.mail import Mail
from pinard.schemas import Language

CODE_MAIL_BY_LANGUAGE = {
    "en": (
        "Your Pinard sign-in code",
        "Your sign-in code is {code}.\n\n"
        "It works for 10 minutes. If you did not ask for it, you can ignore this message.\n",
    ),
    "tr": (
        "Pinard giriş kodunuz",
        "Giriş kodunuz: {code}\n\n"
        "Kod 10 dakika geçerlidir. Bu kodu siz istemediyseniz iletiyi yok sayabilirsiniz.\n",
    ),
}


def generate_code() -> str:
    return f"{secrets.randbelow(1_000_000):06d}"


def hash_code(resources: Resources, email: str, code: str) -> str:
    secret = resources.settings.token_secret.get_secret_value()
    return hmac.new(secret.encode(), f"{email}:{code}".encode(), "sha256").hexdigest()


def store_code(
    resources: Resources, code_id: UUID, email: str, code: str, client_address: str
) -> tuple[bool, Language | None]:
    """Return whether to mail the code, and the language of the user if `email` is enrolled."""
    with resources.engine.begin() as connection:
        result = connection.execute(
            text("SELECT * FROM create_sign_in_code(:id, :email, :hash, :address, :now)"),
            {
                "id": code_id,
                "email": email,
                "hash": hash_code(resources, email, code),
                "address": client_address,
                "now": resources.clock(),
            },
        ).one()
    if result.limit_name:
        raise RateLimitError(
            "rate_limited",
            f"limit {result.limit_name} of {result.limit_count} sign-in codes is reached",
            {"limit": result.limit_name, "retry_after_seconds": result.retry_after_seconds},
        )
    return result.should_mail, result.user_language


def delete_code(resources: Resources, code_id: UUID) -> None:
    with resources.engine.begin() as connection:
        connection.execute(select(func.delete_sign_in_code(code_id)))


async def send_code(
    resources: Resources, email: str, client_address: str, request_language: Language
) -> None:
    code_id, code = uuid4(), generate_code()
    should_mail, user_language = await run_in_threadpool(
        store_code, resources, code_id, email, code, client_address
    )
    if not should_mail:
        return
    subject, body = CODE_MAIL_BY_LANGUAGE[user_language or request_language]
    try:
        await resources.mailer.send(Mail(email, subject, body.format(code=code)))
    except UnavailableError:
        # An undelivered code must not count toward the limits of the address.
        await run_in_threadpool(delete_code, resources, code_id)
        raise


def verify_code(resources: Resources, email: str, code: str) -> str:
    """Exchange `code` for a token. A failed attempt is committed before the error is raised."""
    with resources.engine.begin() as connection:
        result = connection.execute(
            text("SELECT * FROM verify_sign_in_code(:email, :hash, :now)"),
            {
                "email": email,
                "hash": hash_code(resources, email, "".join(code.split())),
                "now": resources.clock(),
            },
        ).one()
    if result.outcome == "invalid_code":
        details = {"remaining_attempts": result.remaining_attempts}
        raise ApiError("invalid_code", "code is incorrect, expired or already used", details)
    if result.outcome == "not_enrolled":
        raise ForbiddenError("email does not belong to an active user", "not_enrolled")
    return encode_token(TokenClaims(result.subject, result.session_id), resources.settings)


def revoke_session(caller: Caller) -> None:
    with caller.begin() as transaction:
        transaction.session.execute(select(func.delete_auth_session(caller.claims.session_id)))
