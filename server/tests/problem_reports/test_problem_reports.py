from io import BytesIO
from uuid import uuid4

import pytest
from PIL import ExifTags, Image


def send_report(student, screenshot=None, **overrides):
    data = {"id": str(uuid4()), "category": "app_error", "text": "It froze."} | overrides
    files = None if screenshot is None else {"screenshot": ("photo.jpg", screenshot)}
    return student.request("POST", "/problem-reports", data=data, files=files)


def encode_image(size=(40, 20), image_format="JPEG", mode="RGB", **options):
    output = BytesIO()
    Image.new(mode, size).save(output, image_format, **options)
    return output.getvalue()


def test_report_without_screenshot_is_open_in_the_inbox(department):
    send_report(department.student)
    (report,) = department.head.list_items("/problem-reports", status="open")
    assert (report["reporter_name"], report["image_path"]) == ("Elif", None)


def test_repeated_id_stores_one_report_and_keeps_its_status(department):
    report_id = send_report(department.student).json()["id"]
    department.head.patch(f"/problem-reports/{report_id}", {"status": "closed"})
    assert send_report(department.student, id=report_id).json()["status"] == "closed"
    assert len(department.head.list_items("/problem-reports")) == 1


def test_id_of_another_reporter_returns_403(department):
    report_id = send_report(department.student).json()["id"]
    assert send_report(department.other_student, id=report_id).status_code == 403


def test_reply_reaches_the_snapshot_of_the_reporter(department):
    report_id = send_report(department.student).json()["id"]
    department.head.patch(f"/problem-reports/{report_id}", {"reply": "Fixed."})
    assert department.student.get("/sync")["problem_reports"][0]["reply"] == "Fixed."


def test_reporter_cannot_change_the_status(department):
    path = f"/problem-reports/{send_report(department.student).json()['id']}"
    assert department.student.request("PATCH", path, {"status": "closed"}).status_code == 403


def test_screenshot_is_hidden_from_consultants_and_other_students(department):
    path = send_report(department.student, encode_image()).json()["image_path"]
    actors = [department.student, department.consultant, department.other_student]
    assert [actor.request("GET", path).status_code for actor in actors] == [200, 403, 403]


def test_portrait_photo_is_stored_upright_without_its_position(department):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitudeRef: "N"}
    photo = encode_image(exif=exif, comment="Ward 3")
    path = send_report(department.student, photo).json()["image_path"]
    image = Image.open(BytesIO(department.head.request("GET", path).content))
    assert (image.format, image.size) == ("JPEG", (20, 40))
    assert not {"exif", "comment"} & set(image.info)


def test_line_breaks_count_as_one_character(department):
    assert send_report(department.student, text="a\r\n" * 1000).status_code == 200


@pytest.mark.parametrize(
    ("build_screenshot", "expected_code"),
    [
        (lambda: b"<svg/>", "invalid_image"),
        (lambda: encode_image((900, 900))[:-2000], "invalid_image"),
        (lambda: encode_image((8000, 6000), "PNG", "1"), "image_too_large"),
    ],
)
def test_unusable_screenshot_is_refused(department, build_screenshot, expected_code):
    assert send_report(department.student, build_screenshot()).json()["code"] == expected_code


@pytest.mark.parametrize("text", [" ", "a" * 2001], ids=["blank", "too_long"])
def test_invalid_text_returns_422(department, text):
    assert send_report(department.student, text=text).status_code == 422


@pytest.mark.parametrize(("megabytes", "expected_status"), [(9, 200), (11, 413)])
def test_screenshot_limit_is_10_megabytes(department, megabytes, expected_status):
    screenshot = encode_image() + bytes(megabytes * 2**20)
    assert send_report(department.student, screenshot).status_code == expected_status
