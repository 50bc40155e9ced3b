from pinard.logbook.formatting import MAX_DETAIL_COUNT, summarize_answers
from pinard.templates.fields import FieldDefinition
from tests.support.department import BIRTH_FIELDS, BIRTH_VALUES
from tests.support.graduation import (
    add_prior_credit,
    approve_forms,
    create_linked_requirement,
    read_logbook_pages,
)


def read_logbook_text(department, reader=None, **options):
    return " ".join(read_logbook_pages(department, reader, **options))


def rename_student(department, full_name):
    department.head.patch(f"/users/{department.student.id}", {"full_name": full_name})


def test_totals_show_prior_credit_apart(department):
    requirement = create_linked_requirement(department)
    approve_forms(department, 3)
    add_prior_credit(department, requirement, 25, note="Transfer from Ege")
    text = read_logbook_text(department)
    assert "Births 40 3 25 28 12 short" in text
    assert "Births 25 Transfer from Ege" in text


def test_only_approved_forms_are_listed(department, clock):
    create_linked_requirement(department)
    department.approve(department.submit())
    department.reject(department.submit())
    department.submit()
    text = read_logbook_text(department)
    assert f"1 01/03/2027 Birth record 1 Ayse {clock.now:%d/%m/%Y}" in text
    assert text.count("Birth record") == 1


def test_forms_of_one_day_are_in_order_of_care_time(department, clock):
    time_field = {"key": "time", "label": "Time", "type": "time", "show_in_list": True}
    department.update_template(fields=[*BIRTH_FIELDS, time_field])
    for time in ("23:50", "22:40"):
        values = BIRTH_VALUES | {"time": time}
        department.approve(department.submit(template_version=2, values=values))
        clock.advance(minutes=1)
    text = read_logbook_text(department)
    assert text.index("22:40") < text.index("23:50")


def test_later_consultant_who_approved_nothing_is_not_printed(department):
    department.approve(department.submit())
    body = {"consultant_id": department.other_consultant.id}
    department.head.patch(f"/enrollments/{department.student.enrollment_id}", body)
    assert "Berna" not in read_logbook_text(department)


def test_head_and_student_get_the_same_text(department):
    department.approve(department.submit())
    assert read_logbook_pages(department, department.head) == read_logbook_pages(department)


def test_turkish_letters_are_intact(department):
    rename_student(department, "Gülşah İpek Işık Çağlayan")
    text = read_logbook_text(department, headers={"Accept-Language": "tr"})
    assert "Öğrenci Gülşah İpek Işık Çağlayan" in text
    assert "Bölüm başkanı" in text


def test_language_parameter_overrides_the_header(department):
    assert "Klinik Uygulama Defteri" in read_logbook_text(department, params={"language": "tr"})


def test_markup_in_a_name_stays_text(department):
    rename_student(department, "<b>Elif</b> & <br/>")
    assert "Student <b>Elif</b> & <br/>" in read_logbook_text(department)


def test_longest_texts_fit_a_page(department):
    requirement = create_linked_requirement(department, title="W" * 200)
    add_prior_credit(department, requirement, 1, note="W" * 500)
    rename_student(department, "W" * 200)
    long_fields = [
        {"key": key, "label": "W" * 200, "type": "checkbox", "show_in_list": True}
        for key in "abcde"
    ]
    department.update_template(title="W" * 200, fields=long_fields)
    approve_forms(department, 1, template_version=2, values=dict.fromkeys("abcde", True))
    assert "Certification" in read_logbook_pages(department)[-1]


def test_free_text_is_not_printed(department):
    department.update_template(fields=[field | {"show_in_list": True} for field in BIRTH_FIELDS])
    approve_forms(department, 1, template_version=2, values=BIRTH_VALUES | {"note": "Fatma"})
    text = read_logbook_text(department)
    assert "conducted · Birth weight 3250" in text
    assert "Fatma" not in text


def test_every_page_is_numbered(department):
    approve_forms(department, 100)
    pages = read_logbook_pages(department)
    assert len(pages) > 2
    for page_number, text in enumerate(pages, 1):
        assert text.endswith(f"Page {page_number} / {len(pages)}")


def test_consultant_gets_403(department):
    path = f"/students/{department.student.id}/logbook"
    assert department.consultant.request("GET", path).status_code == 403


def test_unprinted_answers_do_not_count_toward_the_detail_limit():
    fields = [
        FieldDefinition(key=f"f{index}", label=f"F{index}", type="checkbox", show_in_list=True)
        for index in range(MAX_DETAIL_COUNT + 1)
    ]
    values = {field.key: field is fields[-1] for field in fields}
    assert summarize_answers(fields, values, "en") == fields[-1].label


def test_student_prints_the_forms_of_a_withdrawn_enrollment(department):
    create_linked_requirement(department)
    approve_forms(department, 2)
    department.head.patch(
        f"/enrollments/{department.student.enrollment_id}", {"status": "withdrawn"}
    )
    assert read_logbook_text(department).count("Birth record") == 2
