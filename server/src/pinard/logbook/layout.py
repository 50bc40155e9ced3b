"""The fonts, styles and page frame of a PDF. All text passes through `build_paragraph`."""

from collections.abc import Collection, Sequence
from importlib.resources import files
from io import BytesIO
from threading import Lock
from xml.sax.saxutils import escape

from reportlab.lib.colors import HexColor
from reportlab.lib.enums import TA_RIGHT
from reportlab.lib.pagesizes import A4
from reportlab.lib.styles import ParagraphStyle
from reportlab.lib.units import mm
from reportlab.pdfbase.pdfmetrics import registerFont, stringWidth
from reportlab.pdfbase.ttfonts import TTFont
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import (
    BaseDocTemplate,
    Flowable,
    Frame,
    LongTable,
    PageTemplate,
    Paragraph,
)

REGULAR_FONT = "Inter_400Regular"
BOLD_FONT = "Inter_600SemiBold"
for font_name in (REGULAR_FONT, BOLD_FONT):
    registerFont(TTFont(font_name, str(files("pinard.logbook") / "fonts" / f"{font_name}.ttf")))

TEXT_COLOR = HexColor("#111827")
SECONDARY_COLOR = HexColor("#5B6472")
BRAND_COLOR = HexColor("#1F4F86")
RULE_COLOR = HexColor("#CBD3E0")
HEADER_FILL_COLOR = HexColor("#EEF2F8")

MARGIN = 18 * mm
FOOTER_BASELINE = 11 * mm
CONTENT_WIDTH = A4[0] - 2 * MARGIN
CELL_PADDING = 4
NUMBER_PADDING = 9
PAGE_COUNT_FORM = "page_count"

BODY = ParagraphStyle("body", fontName=REGULAR_FONT, fontSize=9, leading=13, textColor=TEXT_COLOR)
VALUE = ParagraphStyle("value", BODY, fontName=BOLD_FONT, fontSize=10.5, leading=14)
NOTE = ParagraphStyle("note", BODY, fontSize=7.5, leading=10.5, textColor=SECONDARY_COLOR)
TITLE = ParagraphStyle("title", VALUE, fontSize=21, leading=28, textColor=BRAND_COLOR)
HEADING = ParagraphStyle(
    "heading", VALUE, fontSize=11.5, textColor=BRAND_COLOR, spaceBefore=16, spaceAfter=5
)
CELL = ParagraphStyle("cell", BODY, fontSize=8, leading=10.5)
HEADER_CELL = ParagraphStyle("header_cell", CELL, fontName=BOLD_FONT, fontSize=7.5)

# The registered fonts are shared, and embedding one moves its read position.
RENDER_LOCK = Lock()


def build_paragraph(text: str, style: ParagraphStyle = BODY) -> Paragraph:
    """Escape `text`, which ReportLab would otherwise parse as markup."""
    return Paragraph(escape(text), style)


def build_table(
    header: Sequence[str],
    rows: Sequence[Sequence[object]],
    weights: Sequence[float],
    number_columns: Collection[int] = (),
) -> LongTable:
    """Build a table of the page's width, whose header repeats on every page."""
    widths = [CONTENT_WIDTH * weight / sum(weights) for weight in weights]
    right_header = ParagraphStyle("right_header", HEADER_CELL, alignment=TA_RIGHT)

    def build_cell(value: object, width: float) -> str | Paragraph:
        # A plain string is not parsed, and is drawn many times faster than a paragraph.
        text = " ".join(str(value).split())
        fits_line = stringWidth(text, CELL.fontName, CELL.fontSize) <= width - 2 * CELL_PADDING
        return text if fits_line else build_paragraph(text, CELL)

    header_cells = [
        build_paragraph(text, right_header if index in number_columns else HEADER_CELL)
        for index, text in enumerate(header)
    ]
    first, last = (0, 0), (-1, -1)
    return LongTable(
        [header_cells, *(list(map(build_cell, row, widths)) for row in rows)],
        colWidths=widths,
        repeatRows=1,
        style=[
            ("FONT", first, last, CELL.fontName, CELL.fontSize, CELL.leading),
            ("TEXTCOLOR", first, last, TEXT_COLOR),
            ("VALIGN", first, last, "TOP"),
            ("VALIGN", first, (-1, 0), "BOTTOM"),
            ("LEFTPADDING", first, last, CELL_PADDING),
            ("RIGHTPADDING", first, last, CELL_PADDING),
            ("BACKGROUND", first, (-1, 0), HEADER_FILL_COLOR),
            ("LINEBELOW", first, last, 0.3, RULE_COLOR),
            *(
                ("RIGHTPADDING", (index, 0), (index, -1), NUMBER_PADDING)
                for index in number_columns
            ),
            *(("ALIGN", (index, 0), (index, -1), "RIGHT") for index in number_columns),
        ],
    )


class NumberedCanvas(Canvas):
    """Defines the page count, which every footer references, once it is known."""

    def save(self) -> None:
        self.beginForm(PAGE_COUNT_FORM)
        self.setFont(NOTE.fontName, NOTE.fontSize)
        self.setFillColor(SECONDARY_COLOR)
        self.drawString(A4[0] - MARGIN - 10, FOOTER_BASELINE, str(self.getPageNumber() - 1))
        self.endForm()
        super().save()


def render_pdf(
    story: list[Flowable], *, title: str, footer: str, page_label: str, language: str
) -> bytes:
    def draw_footer(canvas: Canvas, _: BaseDocTemplate) -> None:
        canvas.setStrokeColor(RULE_COLOR)
        canvas.setLineWidth(0.3)
        canvas.line(MARGIN, FOOTER_BASELINE + 11, A4[0] - MARGIN, FOOTER_BASELINE + 11)
        paragraph = build_paragraph(footer, NOTE)
        height = paragraph.wrap(CONTENT_WIDTH - 25 * mm, MARGIN)[1]
        paragraph.drawOn(canvas, MARGIN, FOOTER_BASELINE + NOTE.fontSize - height)
        canvas.setFont(NOTE.fontName, NOTE.fontSize)
        canvas.setFillColor(SECONDARY_COLOR)
        page_text = f"{page_label} {canvas.getPageNumber()} /"
        canvas.drawRightString(A4[0] - MARGIN - 12, FOOTER_BASELINE, page_text)
        canvas.doForm(PAGE_COUNT_FORM)

    output = BytesIO()
    frame = Frame(MARGIN, MARGIN, CONTENT_WIDTH, A4[1] - 2 * MARGIN, 0, 0, 0, 0)
    document = BaseDocTemplate(
        output,
        pagesize=A4,
        pageTemplates=[PageTemplate(frames=[frame], onPageEnd=draw_footer)],
        title=title,
        author="",
        creator="Pinard",
        lang=language,
        initialFontName=REGULAR_FONT,
    )
    with RENDER_LOCK:
        document.build(story, canvasmaker=NumberedCanvas)
    return output.getvalue()
