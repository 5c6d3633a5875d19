"""Draws a 4 by 6 inch label. Coordinates are points from the bottom left corner."""

from reportlab.graphics.barcode import createBarcodeDrawing
from reportlab.lib.units import inch
from reportlab.lib.utils import simpleSplit
from reportlab.pdfgen.canvas import Canvas

from flipcrate.labels.backend import Rate, Shipment

WIDTH, HEIGHT = 4 * inch, 6 * inch
BORDER = 9
MARGIN = 20
REGULAR, BOLD = "Helvetica", "Helvetica-Bold"


def draw_sample_label(*, shipment: Shipment, rate: Rate, tracking_number: str) -> bytes:
    canvas = Canvas("label.pdf", pagesize=(WIDTH, HEIGHT), invariant=True)
    canvas.setLineWidth(1.5)
    canvas.rect(BORDER, BORDER, WIDTH - 2 * BORDER, HEIGHT - 2 * BORDER)
    for y in (368, 336, 150, 36):
        canvas.line(BORDER, y, WIDTH - BORDER, y)

    draw_lines(canvas, [rate.carrier], y=385, font=BOLD, size=28)
    canvas.drawRightString(WIDTH - MARGIN, 385, "SAMPLE")
    draw_centered_text(canvas, rate.service.upper(), y=346, size=16)
    draw_addresses(canvas, shipment)
    draw_barcode(canvas, tracking_number)
    draw_centered_text(canvas, "SAMPLE. NOT VALID FOR SHIPPING.", y=19, size=9)
    return canvas.getpdfdata()


def draw_addresses(canvas: Canvas, shipment: Shipment) -> None:
    sender, recipient = shipment.sender, shipment.recipient
    region = f"{recipient.city} {recipient.state} {recipient.postal_code}"
    draw_lines(canvas, [sender.name, sender.address_text], y=318, font=REGULAR, size=9)
    draw_lines(canvas, ["Ship to"], y=256, font=REGULAR, size=9)
    draw_lines(canvas, [recipient.name, recipient.street, region], y=236, font=BOLD, size=14)


def draw_barcode(canvas: Canvas, tracking_number: str) -> None:
    barcode = createBarcodeDrawing(
        "Code128", value=tracking_number, width=WIDTH - 2 * MARGIN, height=62
    )
    barcode.drawOn(canvas, MARGIN, 63)
    draw_centered_text(canvas, "TRACKING #", y=133, size=10)
    draw_centered_text(canvas, tracking_number, y=46, size=11)


def draw_lines(canvas: Canvas, lines: list[str], *, y: int, font: str, size: int) -> None:
    canvas.setFont(font, size)
    text = canvas.beginText(MARGIN, y)
    text.textLines(simpleSplit("\n".join(lines).upper(), font, size, WIDTH - 2 * MARGIN))
    canvas.drawText(text)


def draw_centered_text(canvas: Canvas, text: str, *, y: int, size: int) -> None:
    canvas.setFont(BOLD, size)
    canvas.drawCentredString(WIDTH / 2, y, text)
