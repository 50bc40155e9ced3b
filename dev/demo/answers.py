"""Plausible random answers to the forms of the starter pack."""

from datetime import date, datetime, time, timedelta
from random import Random
from typing import Any

TYPICAL_RANGE_BY_KEY = {
    "age": (19, 39),
    "age_days": (0, 3),
    "apgar_1": (7, 9),
    "apgar_5": (9, 10),
    "baby_weight": (2700, 4100),
    "birth_weight": (2700, 4100),
    "blood_loss": (150, 450),
    "day": (0, 3),
    "diastolic": (62, 82),
    "fetal_heart_rate": (128, 152),
    "gestation": (37, 41),
    "gravida": (2, 3),
    "haemoglobin": (10.5, 13),
    "head_circumference": (33, 36),
    "heart_rate": (120, 155),
    "length": (48, 53),
    "pain": (1, 5),
    "parity": (0, 1),
    "pulse": (72, 94),
    "respiration": (38, 55),
    "systolic": (104, 128),
    "temperature": (36.4, 37.1),
    "weight": (62, 88),
}
TRUE_PROBABILITY_BY_KEY = {
    "simulated": 0.04,
    "placenta_complete": 0.98,
    "skin_to_skin": 0.9,
    "needs_special_care": 0.3,
}
TEXTS_BY_KEY = {
    "supervisor": ["Midwife Hatice Koç", "Midwife Sevgi Aksoy", "Dr Canan Erdem"],
    "complaint": ["Irregular periods", "Pelvic pain", "Routine screening"],
    "care_given": ["Prepared her for the examination and explained the follow-up."],
}


def generate_number(key: str, is_integer: bool, random: Random) -> float | None:
    if key not in TYPICAL_RANGE_BY_KEY:
        return None
    value = random.uniform(*TYPICAL_RANGE_BY_KEY[key])
    if not is_integer:
        return round(value, 1)
    return round(round(value, -1) if key.endswith(("weight", "loss")) else value)


def generate_labour_rows(start: datetime, random: Random) -> list[dict[str, Any]]:
    rows = []
    row_count = random.randrange(8, 11)
    for index in range(row_count):
        observed_at = start + timedelta(minutes=50 * index + random.randrange(0, 15, 5))
        progress = index / (row_count - 1)
        row = {
            "date": observed_at.date().isoformat(),
            "time": f"{observed_at:%H:%M}",
            "fetal_heart_rate": generate_number("fetal_heart_rate", True, random),
            "contractions": round(2 + 3 * progress),
        }
        if index % 2 == 0 or progress == 1:
            row["dilatation"] = round(3 + 7 * progress**1.4)
            row["effacement"] = round(5 + 5 * progress) * 10
            row["liquor"] = "intact" if progress < 0.6 else "clear"
        rows.append(row)
    return rows


def generate_answer(field: dict[str, Any], random: Random) -> Any:
    key = field["key"]
    match field["type"]:
        case "time":
            return f"{random.randrange(7, 19):02d}:{random.randrange(0, 60, 5):02d}"
        case "number":
            return generate_number(key, field["is_integer"], random)
        case "choice" if key == "part":
            return random.choices(field["options"], [1, 4, 12])[0]
        case "choice":
            return random.choices(field["options"][:2], [9, 1])[0]
        case "multi_choice":
            return random.sample(field["options"], 2)
        case "checkbox":
            return random.random() < TRUE_PROBABILITY_BY_KEY.get(key, 0.18)
    return random.choice(TEXTS_BY_KEY[key]) if key in TEXTS_BY_KEY else None


def generate_answers(template: dict[str, Any], day: date, random: Random) -> dict[str, Any]:
    answers = {field["key"]: generate_answer(field, random) for field in template["fields"]}
    answers["date"] = day.isoformat()
    match template["preset_key"]:
        case "antenatal":
            gestation = random.randrange(20, 39)
            due_date = day + timedelta(weeks=40 - gestation)
            answers |= {"gestation": gestation, "fundal_height": gestation}
            answers["due_date"] = due_date.isoformat()
        case "birth":
            answers["repair"] = answers["episiotomy"]
        case "labour":
            start = datetime.combine(day - timedelta(days=1), time(random.randrange(19, 22)))
            rows = generate_labour_rows(start, random)
            answers |= {"date": rows[0]["date"], "time": rows[0]["time"], "observations": rows}
    return answers
