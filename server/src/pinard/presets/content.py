"""Reads the files in `data/`, in which every text is a table of `en` and `tr`."""

import tomllib
from functools import cache
from importlib.resources import files
from typing import Any

from pydantic import BaseModel, Field

from pinard.schemas import Language, RequestModel
from pinard.templates.fields import FieldDefinition
from pinard.templates.schemas import TemplateIcon

DATA_DIRECTORY = files("pinard.presets") / "data"


class PresetAlternative(RequestModel):
    target_count: int
    other_key: str
    other_count: int


class PresetRequirement(RequestModel):
    title: str
    target_count: int
    goal_target_count: int
    is_mandatory: bool = True
    alternative: PresetAlternative | None = None


class PresetRule(RequestModel):
    """Stands for one goal rule per answer to the field `part`."""

    requirement_key: str
    parts: list[str] = Field(default=["assisted", "conducted"])
    conditions: dict[str, bool | str] = Field(default={})


class PresetForm(RequestModel):
    title: str
    icon: TemplateIcon
    fields: list[FieldDefinition]
    rules: list[PresetRule]

    def list_requirement_keys(self) -> list[str]:
        return list(dict.fromkeys(rule.requirement_key for rule in self.rules))


class Preset(BaseModel):
    requirements: dict[str, PresetRequirement]
    forms: dict[str, PresetForm]


def select_language(node: Any, language: Language) -> Any:
    if isinstance(node, list):
        return [select_language(item, language) for item in node]
    if not isinstance(node, dict):
        return node
    if node.keys() == {"en", "tr"}:
        return node[language]
    return {key: select_language(value, language) for key, value in node.items()}


def read_data_file(name: str, language: Language) -> Any:
    source = (DATA_DIRECTORY / f"{name}.toml").read_text(encoding="utf-8")
    return select_language(tomllib.loads(source), language)


def resolve_fields(entries: dict[str, Any], shared_fields: dict[str, Any]) -> list[dict[str, Any]]:
    """Merge each entry into the shared field of the same key, if there is one."""
    fields = []
    for key, entry in entries.items():
        field = {"key": key} | shared_fields.get(key, {}) | entry
        if "option_labels" in field:
            field["options"] = list(field["option_labels"])
        if "columns" in field:
            field["columns"] = resolve_fields(field["columns"], shared_fields)
        fields.append(field)
    return fields


@cache
def load_preset(language: Language) -> Preset:
    index = read_data_file("index", language)
    shared_fields = read_data_file("shared_fields", language)
    forms = {}
    for key in index["form_keys"]:
        form = read_data_file(f"forms/{key}", language)
        entries = index["leading_fields"] | form["fields"] | index["trailing_fields"]
        forms[key] = form | {"fields": resolve_fields(entries, shared_fields)}
    requirements = read_data_file("requirements", language)
    return Preset.model_validate({"requirements": requirements, "forms": forms})
