"""The sections of the logbook."""

from collections.abc import Iterator

from reportlab.lib.units import mm
from reportlab.platypus import (
    CondPageBreak,
    Flowable,
    HRFlowable,
    KeepTogether,
    PageBreak,
    Spacer,
    Table,
)

from pinard.logbook import layout
from pinard.logbook.formatting import format_date, join_details, summarize_answers
from pinard.logbook.labels import LABELS
from pinard.logbook.layout import build_paragraph, build_table
from pinard.logbook.record import ApprovedForm, InternshipRecord, LogbookRecord
from pinard.requirements.schemas import RequirementProgress
from pinard.schemas import Language

MIN_SECTION_HEIGHT = 40 * mm


class LogbookDocument:
    def __init__(self, record: LogbookRecord, language: Language) -> None:
        self.record = record
        self.language = language
        self.labels = LABELS[language]

    def render_pdf(self) -> bytes:
        record = self.record
        story = [
            *self.build_identity(),
            *self.build_requirements(),
            *self.build_prior_credits(),
            *self.build_internships(),
            *self.build_forms(),
            KeepTogether(list(self.build_certification())),
        ]
        title = join_details(self.labels["title"], record.student_name, record.student_number)
        return layout.render_pdf(
            story,
            title=title,
            footer=join_details(title, format_date(record.issue_date, self.language)),
            page_label=self.labels["page"],
            language=self.language,
        )

    def list_labels(self, *keys: str) -> list[str]:
        return [self.labels[key] for key in keys]

    def build_heading(self, text: str) -> Iterator[Flowable]:
        yield CondPageBreak(MIN_SECTION_HEIGHT)
        yield build_paragraph(text, layout.HEADING)

    def build_identity(self) -> Iterator[Flowable]:
        record = self.record
        yield build_paragraph(record.department_name, layout.VALUE)
        yield build_paragraph(self.labels["title"], layout.TITLE)
        yield HRFlowable("100%", 1.2, color=layout.BRAND_COLOR, spaceBefore=4, spaceAfter=8)
        labels = self.list_labels("student", "student_number", "issue_date")
        issue_date = format_date(record.issue_date, self.language)
        values = [record.student_name, record.student_number or "–", issue_date]
        cells = [
            [build_paragraph(label, layout.NOTE), build_paragraph(value, layout.VALUE)]
            for label, value in zip(labels, values, strict=True)
        ]
        yield Table(
            [cells],
            colWidths=[layout.CONTENT_WIDTH * share for share in (0.55, 0.27, 0.18)],
            style=[("LEFTPADDING", (0, 0), (-1, 0), 0), ("VALIGN", (0, 0), (-1, 0), "TOP")],
        )

    def describe_status(self, requirement: RequirementProgress) -> str:
        if requirement.total_count >= requirement.target_count:
            return self.labels["met"]
        if requirement.is_met:
            return self.labels["met_by_alternative"]
        if not requirement.is_mandatory:
            return self.labels["optional"]
        return self.labels["short"].format(count=requirement.remaining_count)

    def build_requirements(self) -> Iterator[Flowable]:
        requirements = self.record.requirements
        if not requirements:
            return
        yield from self.build_heading(self.labels["requirements"])
        header = self.list_labels(
            "index", "requirement", "target", "approved", "prior_credit", "total", "status"
        )
        rows = [
            [
                *(index, item.title, item.target_count, item.approved_count, item.prior_count),
                *(item.total_count, self.describe_status(item)),
            ]
            for index, item in enumerate(requirements, 1)
        ]
        yield build_table(header, rows, [5, 37, 11, 11.5, 10, 10, 20], number_columns=range(2, 6))
        yield Spacer(0, 5)
        mandatory = [item for item in requirements if item.is_mandatory]
        met_count = sum(item.is_met for item in mandatory)
        yield build_paragraph(
            self.labels["summary"].format(met_count=met_count, count=len(mandatory))
        )
        for item in requirements:
            if item.alternative:
                note = self.labels["alternative"].format(title=item.title, **dict(item.alternative))
                yield build_paragraph(note, layout.NOTE)

    def build_prior_credits(self) -> Iterator[Flowable]:
        rows = []
        for credit in self.record.prior_credits:
            recorded_on = credit.created_at.astimezone(self.record.time_zone).date()
            recorded_text = format_date(recorded_on, self.language)
            rows.append([credit.requirement_title, credit.credit_count, credit.note, recorded_text])
        if rows:
            yield from self.build_heading(self.labels["prior_credit"])
            header = self.list_labels("requirement", "count", "note", "recorded_on")
            yield build_table(header, rows, [36, 8, 43, 13], number_columns=[1])

    def format_period(self, internship: InternshipRecord) -> str:
        dates = (internship.start_date, internship.end_date)
        period = " – ".join(format_date(value, self.language) for value in dates)
        is_withdrawn = internship.status == "withdrawn"
        return f"{period} ({self.labels['withdrawn']})" if is_withdrawn else period

    def build_internships(self) -> Iterator[Flowable]:
        yield from self.build_heading(self.labels["internships"])
        header = self.list_labels("code", "course", "site", "dates", "consultant", "approved")
        rows = [
            [
                *(item.code, item.course_title, join_details(item.site_name, item.unit)),
                self.format_period(item),
                ", ".join(item.list_consultant_names()) or "–",
                len(item.forms),
            ]
            for item in self.record.internships
        ]
        yield build_table(header, rows, [10, 19, 22, 23, 15, 11.5], number_columns=[5])

    def build_form_row(self, index: int, form: ApprovedForm) -> list[object]:
        requirement_numbers = [
            str(number)
            for number, requirement in enumerate(self.record.requirements, 1)
            if requirement.id in form.requirement_ids
        ]
        return [
            index,
            format_date(form.care_date, self.language),
            form.template.title,
            summarize_answers(form.template.fields, form.values, self.language),
            ", ".join(requirement_numbers) or "–",
            form.reviewer_name,
            format_date(form.approval_date, self.language),
        ]

    def build_forms(self) -> Iterator[Flowable]:
        header = self.list_labels(
            "index", "date", "form", "details", "counts_toward", "reviewer", "approval_date"
        )
        first_index = 1
        for internship in filter(lambda item: item.forms, self.record.internships):
            if first_index == 1:
                yield PageBreak()
            yield from self.build_heading(
                join_details(internship.code, internship.site_name, internship.unit)
            )
            note = join_details(self.format_period(internship), self.labels["forms_note"])
            yield build_paragraph(note, layout.NOTE)
            yield Spacer(0, 5)
            rows = [self.build_form_row(*item) for item in enumerate(internship.forms, first_index)]
            yield build_table(header, rows, [6, 12, 21, 27, 9.5, 16, 12])
            first_index += len(rows)

    def build_certification(self) -> Iterator[Flowable]:
        yield build_paragraph(self.labels["certification"], layout.HEADING)
        yield build_paragraph(
            self.labels["statement"].format(
                count=sum(len(item.forms) for item in self.record.internships),
                date=format_date(self.record.issue_date, self.language),
            )
        )
        yield Spacer(0, 22 * mm)
        cells = [
            [
                HRFlowable("88%", 0.6, color=layout.TEXT_COLOR, hAlign="LEFT", spaceAfter=3),
                build_paragraph(role, layout.HEADER_CELL),
                build_paragraph(self.labels["signature"], layout.NOTE),
            ]
            for role in self.list_labels("student", "consultant", "head")
        ]
        yield Table(
            [cells], colWidths=layout.CONTENT_WIDTH / 3, style=[("LEFTPADDING", (0, 0), (-1, 0), 0)]
        )
