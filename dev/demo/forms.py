"""The internships of the demo department, whose forms come from the starter pack."""

from dataclasses import dataclass


@dataclass(frozen=True)
class DemoInternship:
    code: str
    course_title: str
    site_name: str
    unit: str
    start_age_days: int
    shift_interval_days: int
    # How often each form of the starter pack is filled in.
    weight_by_form_key: dict[str, int]
    goal_targets: dict[str, int]


FINISHED_INTERNSHIP = DemoInternship(
    code="EBE-301",
    course_title="Community midwifery",
    site_name="Meram Family Health Centre",
    unit="Women’s clinic",
    start_age_days=125,
    shift_interval_days=14,
    weight_by_form_key={"antenatal": 6, "gynaecology": 3, "family_planning": 2},
    goal_targets={
        "antenatal_examinations": 10,
        "at_risk_care": 2,
        "gynaecological_care": 4,
        "family_planning": 3,
    },
)
RUNNING_INTERNSHIP = DemoInternship(
    code="EBE-402",
    course_title="Labour and birth",
    site_name="City Hospital",
    unit="Labour ward",
    start_age_days=38,
    shift_interval_days=4,
    weight_by_form_key={"birth": 6, "labour": 2, "postnatal": 4, "newborn": 4},
    goal_targets={
        "labour_care": 7,
        "births_conducted": 16,
        "births_assisted": 4,
        "at_risk_care": 8,
        "postnatal_care": 16,
        "healthy_newborns": 9,
        "special_care_newborns": 2,
    },
)
