import csv
import io


def download_csv(actor, path, language="en", **params):
    response = actor.request(
        "GET", path, params={"format": "csv", **params}, headers={"Accept-Language": language}
    )
    assert response.is_success, response.text
    return response.content


def read_csv(actor, path, language="en", **params):
    text = download_csv(actor, path, language, **params).decode("utf-8-sig")
    delimiter = ";" if language == "tr" else ","
    return list(csv.DictReader(io.StringIO(text, newline=""), delimiter=delimiter))
