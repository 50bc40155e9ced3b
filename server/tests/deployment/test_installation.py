"""These tests download the dependencies, so they run only with `pytest -m installation`."""

import subprocess
import venv
from pathlib import Path

import pytest

REPOSITORY = Path(__file__).parents[3]


@pytest.fixture(params=["wheel", "git"])
def installed_program(request, tmp_path):
    venv.create(tmp_path / "venv", with_pip=True)
    pip = [tmp_path / "venv/bin/pip", "--quiet"]
    requirement = f"git+{REPOSITORY.as_uri()}#subdirectory=server"
    if request.param == "wheel":
        subprocess.run(
            [*pip, "wheel", "--no-deps", REPOSITORY / "server"], cwd=tmp_path, check=True
        )
        (requirement,) = tmp_path.glob("*.whl")
    subprocess.run([*pip, "install", requirement], check=True)
    return str(tmp_path / "venv/bin/pinard")


@pytest.mark.installation
def test_installed_server_runs_the_core_loop(installed_program, deploy):
    department = deploy(installed_program)
    department.approve(department.submit())
    assert department.student.list_items("/goals")[0]["approved_count"] == 1
    # These need the package's data files: the starter pack and the fonts.
    assert department.head.get("/presets/midwifery")["forms"] != []
    logbook = department.head.request("GET", f"/students/{department.student.id}/logbook")
    assert logbook.content.startswith(b"%PDF")
