"""Steps that the tests of requirements, the starter pack and the logbook share."""

from io import BytesIO

from pypdf import PdfReader


def create_requirement(department, title="Births", target_count=40, **overrides):
    body = {"title": title, "target_count": target_count} | overrides
    return department.head.post("/requirements", body)


def create_linked_requirement(department, **overrides):
    """Create a requirement, and link the department's goal to it."""
    requirement = create_requirement(department, **overrides)
    department.head.patch(f"/goals/{department.goal['id']}", {"requirement_id": requirement["id"]})
    return requirement


def add_prior_credit(department, requirement, credit_count, student=None, note="Paper logbook"):
    body = {"requirement_id": requirement["id"], "credit_count": credit_count, "note": note}
    student_id = (student or department.student).id
    return department.head.post(f"/students/{student_id}/prior-credits", body)


def list_totals(department, reader=None):
    path = f"/students/{department.student.id}/requirements"
    return (reader or department.student).list_items(path)


def approve_forms(department, form_count, **overrides):
    """Upload forms of the department's student in one batch, and approve them as the head."""
    uploads = [department.build_upload(**overrides) for _ in range(form_count)]
    department.student.post("/submissions/batch", {"items": uploads})
    targets = [{"id": upload["id"], "revision": 1} for upload in uploads]
    results = department.head.post("/reviews/batch", {"items": targets})["items"]
    assert [result["status_code"] for result in results] == [200] * form_count
    return uploads


def read_logbook_pages(department, reader=None, **options):
    path = f"/students/{department.student.id}/logbook"
    response = (reader or department.student).request("GET", path, **options).raise_for_status()
    pages = PdfReader(BytesIO(response.content)).pages
    return [" ".join(page.extract_text().split()) for page in pages]
