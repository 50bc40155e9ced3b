import asyncio

import httpx2
import pytest

MEGABYTE = 1024 * 1024


def generate_chunks(chunk_count):
    for _ in range(chunk_count):
        yield b" " * MEGABYTE


@pytest.mark.parametrize("has_content_length", [True, False])
def test_body_over_2_mb_returns_413_that_names_the_limit(department, has_content_length):
    chunks = generate_chunks(3)
    content = b"".join(chunks) if has_content_length else chunks
    response = department.head.request("POST", "/courses", content=content)
    assert (response.status_code, response.json()["code"]) == (413, "too_large")
    assert response.json()["details"]["max_megabytes"] == 2


@pytest.mark.parametrize(
    ("path", "max_megabytes"),
    [("/submissions/batch", 2), ("/enrol/csv", 2), ("/problem-reports", 10)],
)
def test_endless_body_is_refused_at_the_limit(client, department, path, max_megabytes):
    read_chunks = []

    async def generate_body():
        yield b'--x\r\nContent-Disposition: form-data; name="file"; filename="f"\r\n\r\n'
        for index, chunk in enumerate(generate_chunks(100)):
            read_chunks.append(index)
            yield chunk

    async def send_body():
        headers = {
            "Authorization": f"Bearer {department.head.token}",
            "Content-Type": "multipart/form-data; boundary=x",
        }
        async with httpx2.AsyncClient(transport=httpx2.ASGITransport(client.app)) as connection:
            return await connection.post(
                f"http://test{path}", content=generate_body(), headers=headers
            )

    assert asyncio.run(send_body()).json()["details"]["max_megabytes"] == max_megabytes
    assert len(read_chunks) <= max_megabytes + 1


def test_batch_of_101_uploads_returns_422_that_names_the_limit(department):
    items = [department.build_upload() for _ in range(101)]
    response = department.student.request("POST", "/submissions/batch", {"items": items})
    assert (response.status_code, "at most 100" in response.json()["message"]) == (422, True)


def test_batch_of_101_reviews_returns_422_that_names_the_limit(department):
    items = [{"id": department.goal["id"], "revision": 1}] * 101
    response = department.consultant.request("POST", "/reviews/batch", {"items": items})
    assert (response.status_code, "at most 100" in response.json()["message"]) == (422, True)


@pytest.mark.parametrize(
    "fields",
    [
        [{"key": f"f{index}", "label": "F", "type": "text"} for index in range(101)],
        [{"key": "f", "label": "F", "type": "choice", "options": list(map(str, range(101)))}],
    ],
    ids=["fields", "options"],
)
def test_template_over_a_limit_returns_422_that_names_it(department, fields):
    response = department.head.request(
        "POST", "/templates", department.build_template(fields=fields)
    )
    assert (response.status_code, "at most 100" in response.json()["message"]) == (422, True)
