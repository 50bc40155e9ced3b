import csv
from datetime import date
from io import BytesIO, StringIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest
from openpyxl import Workbook

from tests.test_query_counts import count_queries

HEADER = ["email", "full_name", "student_number", "internship_code"]
ROWS = [
    ["sule@example.edu", "Şule Işıkdağ", "00417", "EBE-402"],
    ["ipek@example.edu", "İpek Yalçın", "00418", "EBE-402"],
    ["nur.kaya@example.edu", "Kaya, Nur", "00419", "EBE-402"],
]
TABLE = [HEADER, *ROWS]
TURKISH_HEADER = ["Sıra", "STAJ KODU", "Öğrenci No", "ADI SOYADI", "E-posta"]


def encode_csv(table, encoding="utf-8", **options):
    output = StringIO()
    csv.writer(output, **options).writerows(table)
    return output.getvalue().encode(encoding)


def encode_workbook(*tables, number_format="General"):
    workbook = Workbook()
    for table in tables:
        sheet = workbook.create_sheet()
        for row in table:
            sheet.append(row)
        for cell in sheet["C"]:
            if isinstance(cell.value, int):
                cell.number_format = number_format
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


def encode_archive(name, content):
    output = BytesIO()
    with ZipFile(output, "w", ZIP_DEFLATED) as archive:
        archive.writestr(name, content)
    return output.getvalue()


def post_file(department, data, media_type="text/csv", **params):
    files = {"file": ("roster", data, media_type)}
    return department.head.request("POST", "/enrol/csv", files=files, params=params)


def upload_roster(department, data, dry_run=True, **options):
    return post_file(department, data, dry_run=dry_run, **options).json()


EQUIVALENT_FILES = {
    "utf_8": encode_csv(TABLE, lineterminator="\n"),
    "byte_order_mark": encode_csv(TABLE, "utf-8-sig"),
    "windows_1254_semicolons": encode_csv(TABLE, "cp1254", delimiter=";"),
    "utf_16_tabs": encode_csv(TABLE, "utf-16", delimiter="\t"),
    "title_and_empty_rows": encode_csv([["Year 4; spring"], ["", ""], HEADER, [], *ROWS, [" "]]),
    "repeated_header": encode_csv([HEADER, ROWS[0], HEADER, *ROWS[1:]]),
    "typed_headers": encode_csv(
        [[" E-mail ", "Full Name", "Student Number", "INTERNSHIP CODE"]]
        + [[f"{email.upper()} ", name, number, code.lower()] for email, name, number, code in ROWS]
    ),
    "turkish_reordered": encode_csv([TURKISH_HEADER] + [["1", *row[::-1]] for row in ROWS]),
    "split_name": encode_csv(
        [["E-posta", "Adı", "Soyadı", "Öğrenci No", "Staj Kodu"]]
        + [[email, *name.split(), *cells] for email, name, *cells in ROWS]
    ),
    "text_formulas": encode_csv([HEADER] + [[*row[:2], f'="{row[2]}"', row[3]] for row in ROWS]),
    "full_width_digits": encode_csv(TABLE).replace(b"004", "\uff10\uff10\uff14".encode()),
    "workbook": encode_workbook([["Notes"]], [["Year 4"], [], *TABLE]),
    "workbook_with_padded_numbers": encode_workbook(
        [HEADER] + [[*row[:2], int(row[2]), row[3]] for row in ROWS], number_format="00000"
    ),
}


@pytest.mark.parametrize("name", EQUIVALENT_FILES)
def test_equivalent_files_give_the_same_preview(department, name):
    results = upload_roster(department, EQUIVALENT_FILES[name])["rows"]
    assert [[result[column] for column in HEADER] for result in results] == ROWS
    assert {result["status"] for result in results} == {"created"}


@pytest.mark.parametrize(
    "media_type",
    ["text/comma-separated-values", "application/vnd.ms-excel", "application/octet-stream"],
)
def test_media_type_is_ignored(department, media_type):
    assert len(upload_roster(department, encode_csv(TABLE), media_type=media_type)["rows"]) == 3


def test_invalid_row_is_skipped_and_numbered(department):
    data = encode_csv([["Title"], *TABLE, ["selin.example.edu", "Selin Öz", "00420", "EBE-402"]])
    result = upload_roster(department, data, dry_run=False)["rows"][3]
    assert (result["row_number"], result["line_number"]) == (4, 6)
    assert result["error_code"] == "invalid_email"
    assert len(department.head.list_items("/users", role="student")) == 3


def test_second_import_of_a_file_changes_nothing(department):
    upload_roster(department, encode_csv(TABLE), dry_run=False)
    results = upload_roster(department, encode_csv(TABLE), dry_run=False)["rows"]
    assert {result["status"] for result in results} == {"unchanged"}


def test_either_spelling_of_an_imported_address_signs_in(department):
    upload_roster(department, EQUIVALENT_FILES["typed_headers"], dry_run=False)
    emails = ["sule@example.edu", "Sule@Example.edu "]
    assert len({department.sign_in(email).id for email in emails}) == 1


def test_optional_columns_are_imported(department):
    header = [*HEADER, "Danışman E-posta", "Mezuniyet Yılı"]
    data = encode_workbook([header, [*ROWS[0], department.consultant.email, 2028]])
    upload_roster(department, data, dry_run=False)
    (student,) = department.consultant.list_items("/users", role="student")
    assert student["graduation_year"] == 2028


def test_default_internship_code_replaces_a_missing_column(department):
    data = encode_csv([row[:3] for row in TABLE])
    results = upload_roster(department, data, default_internship_code="EBE-402")["rows"]
    assert [[result[column] for column in HEADER] for result in results] == ROWS


def test_default_internship_code_applies_only_to_empty_cells(department):
    department.create_internship("EBE-502")
    data = encode_csv([HEADER, ROWS[0], [*ROWS[1][:3], ""]])
    results = upload_roster(department, data, default_internship_code="EBE-502")["rows"]
    assert [result["internship_code"] for result in results] == ["EBE-402", "EBE-502"]


@pytest.mark.parametrize("dry_run", [True, False])
def test_import_makes_as_many_queries_for_20_rows_as_for_2(client, department, dry_run):
    consultant_email = department.consultant.email

    def count_import_queries(numbers):
        rows = [[f"s{n}@example.edu", "Ece Tan", n, "EBE-402", consultant_email] for n in numbers]
        data = encode_csv([[*HEADER, "consultant_email"], *rows])
        return count_queries(client, lambda: post_file(department, data, dry_run=dry_run))

    assert count_import_queries(range(20)) == count_import_queries(range(20, 22))


def test_unknown_extra_header_is_reported(department):
    data = encode_csv([[*HEADER, "Mentor"], *ROWS])
    assert upload_roster(department, data)["ignored_columns"] == ["Mentor"]


@pytest.mark.parametrize(
    ("name", "number", "expected_code"),
    [
        ("Ece Tan", "2.02104E+11", "damaged_student_number"),
        ("Ece Tan", "417.0", "damaged_student_number"),
        ("Ece Tan", "20\u00a0240\u00a0101", "damaged_student_number"),
        ("Ece Tan", "#REF!", "damaged_student_number"),
        ("Ece Tan", date(2021, 4, 17), "damaged_student_number"),
        ("Ece Tan", 2021041700000000, "damaged_student_number"),
        ("?ule I??k", "00417", "damaged_full_name"),
        ("GÃ¼l Tan", "00417", "damaged_full_name"),
    ],
)
def test_damaged_value_is_a_row_error(department, name, number, expected_code):
    data = encode_workbook([HEADER, ["ece@example.edu", name, number, "EBE-402"]])
    assert upload_roster(department, data)["rows"][0]["error_code"] == expected_code


def test_unquoted_separator_is_a_row_error(department):
    data = encode_csv([HEADER]) + b"ece@example.edu,Tan, Ece,00417,EBE-402"
    assert upload_roster(department, data)["rows"][0]["error_code"] == "extra_cells"


def test_unknown_required_header_is_named(department):
    details = upload_roster(department, encode_csv([["Contact", *HEADER[1:]], *ROWS]))["details"]
    assert details["missing_columns"] == ["email"]
    assert "Contact" in details["found_headers"]


REFUSED_FILES = {
    "no_bytes": (b"", "roster_empty"),
    "header_only": (encode_csv([HEADER]), "roster_empty"),
    "no_header": (encode_csv(ROWS), "roster_missing_columns"),
    "two_emails": (encode_csv([[*HEADER, "E-posta"], *ROWS]), "roster_duplicate_column"),
    "open_quote": (encode_csv([HEADER]) + b'a@example.edu,"Ece,1,A\nb,c,2,A', "roster_malformed"),
    "501_rows": (encode_csv([HEADER] + ROWS[:1] * 501), "roster_too_many_rows"),
    "two_sheets": (encode_workbook(TABLE, TABLE), "roster_several_sheets"),
    "binary": (bytes(range(256)) * 8 + b"a", "roster_unreadable"),
    "other_archive": (encode_archive("content.xml", "<a/>"), "roster_unreadable"),
    "zip_bomb": (encode_archive("xl/a.xml", bytes(11 * 2**20)), "roster_workbook_too_large"),
}


@pytest.mark.parametrize("name", REFUSED_FILES)
def test_unusable_file_is_refused_with_its_cause(department, name):
    data, expected_code = REFUSED_FILES[name]
    assert upload_roster(department, data)["code"] == expected_code


def test_file_over_2_megabytes_is_refused_with_the_limit(department):
    assert upload_roster(department, bytes(3 * 2**20))["details"]["max_megabytes"] == 2


@pytest.mark.parametrize("language", ["en", "tr"])
def test_sample_file_imports(department, language):
    sample = department.head.request("GET", "/enrol/sample", headers={"Accept-Language": language})
    preview = upload_roster(department, sample.content)
    assert (preview["rows"][0]["status"], preview["ignored_columns"]) == ("created", [])
