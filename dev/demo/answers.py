"""Plausible random answers to any template."""

from datetime import date
from random import Random
from typing import Any

TYPICAL_RANGE_BY_KEY = {
    "birth_weight": (2700, 4100),
    "apgar_1": (7, 9),
    "apgar_5": (8, 10),
    "gestation": (24, 41),
}


def generate_answer(field: dict[str, Any], day: date, random: Random) -> Any:
    match field["type"]:
        case "date":
            return day.isoformat()
        case "time":
            return f"{random.randrange(7, 19):02d}:{random.randrange(0, 60, 5):02d}"
        case "number":
            low, high = TYPICAL_RANGE_BY_KEY.get(field["key"], (field["min"], field["max"]))
            return round(random.uniform(low, high), None if field["is_integer"] else 1)
        case "choice":
            usual_option = field["options"][-1 if field["key"] == "part" else 0]
            return usual_option if random.random() < 0.6 else random.choice(field["options"])
        case "multi_choice":
            return random.sample(field["options"], 2)
        case "checkbox":
            return random.random() < 0.25
    return None


def generate_answers(fields: list[dict[str, Any]], day: date, random: Random) -> dict[str, Any]:
    return {field["key"]: generate_answer(field, day, random) for field in fields}
