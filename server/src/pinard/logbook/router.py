from uuid import UUID

from fastapi import APIRouter, Response

from pinard.dependencies import CallerDependency, LanguageDependency
from pinard.logbook.document import LogbookDocument
from pinard.logbook.record import load_logbook_record
from pinard.schemas import Language

router = APIRouter(tags=["logbook"])


@router.get(
    "/students/{student_id}/logbook",
    response_class=Response,
    responses={200: {"content": {"application/pdf": {}}}},
)
def get_logbook(
    student_id: UUID,
    caller: CallerDependency,
    request_language: LanguageDependency,
    language: Language | None = None,
) -> Response:
    """For the student and the head. `language` defaults to `Accept-Language`."""
    with caller.begin() as transaction:
        record = load_logbook_record(transaction, student_id)
    return Response(
        LogbookDocument(record, language or request_language).render_pdf(),
        media_type="application/pdf",
        headers={"Content-Disposition": 'attachment; filename="logbook.pdf"'},
    )
