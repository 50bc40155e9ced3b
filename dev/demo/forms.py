"""The goals and templates of a demo internship."""

from typing import Any

from dev.demo.client import DemoClient
from dev.demo.people import HEAD_EMAIL


def build_field(key: str, label: str, field_type: str, **properties: Any) -> dict[str, Any]:
    return {"key": key, "label": label, "type": field_type, **properties}


def build_integer(key: str, label: str, low: int, high: int, **properties: Any) -> dict[str, Any]:
    return build_field(key, label, "number", min=low, max=high, is_integer=True, **properties)


def build_fields(section: str, *fields: dict[str, Any]) -> list[dict[str, Any]]:
    parts = ["Observed", "Assisted", "Conducted"]
    return [
        build_field("date", "Date", "date", required=True, section="Visit"),
        build_field("time", "Time", "time", show_in_list=True, section="Visit"),
        build_field("part", "Your part", "choice", required=True, options=parts, section="Visit"),
        *(field | {"section": section} for field in fields),
        build_field("note", "Note", "note", section=section),
    ]


BIRTH_FIELDS = build_fields(
    "Birth",
    build_field(
        "mode", "Mode", "choice", options=["Spontaneous", "Vacuum", "Forceps", "Caesarean"]
    ),
    build_field("episiotomy", "Episiotomy", "checkbox", required=True),
    build_integer("birth_weight", "Birth weight", 250, 7000, unit="g", show_in_list=True),
    build_integer("apgar_1", "Apgar at 1 min", 0, 10),
    build_integer("apgar_5", "Apgar at 5 min", 0, 10),
)
ANTENATAL_FIELDS = build_fields(
    "Examination",
    build_integer("gestation", "Gestation", 4, 45, unit="weeks", show_in_list=True),
    build_field("topics", "Counselling", "multi_choice", options=["Nutrition", "Birth plan"]),
)
FORMS = [
    ("Birth record", "heart", BIRTH_FIELDS, "Births conducted", 30, {"part": "Conducted"}),
    ("Antenatal examination", "pulse", ANTENATAL_FIELDS, "Antenatal examinations", 50, {}),
]


def create_forms(client: DemoClient, internship_id: str) -> None:
    for title, icon, fields, goal_title, target_count, conditions in FORMS:
        goal_body = {"internship_id": internship_id, "title": goal_title}
        goal = client.call(HEAD_EMAIL, "POST", "/goals", goal_body | {"target_count": target_count})
        template = {
            "internship_id": internship_id,
            "title": title,
            "icon": icon,
            "fields": fields,
            "goal_rules": [{"goal_id": goal["id"], "conditions": conditions}],
        }
        client.call(HEAD_EMAIL, "POST", "/templates", template)
