from collections.abc import Iterator
from contextlib import contextmanager
from io import BytesIO
from uuid import uuid4

from django.core.files.base import ContentFile
from pypdf import PdfReader
from pypdf.errors import FileNotDecryptedError

from flipcrate.api.errors import RequestError, TooLargeError
from flipcrate.labels.models import Label

MAX_PDF_BYTE_COUNT = 10 * 1024 * 1024


def check_pdf_size(byte_count: int) -> None:
    if byte_count > MAX_PDF_BYTE_COUNT:
        raise TooLargeError("That PDF is over 10 MB. Choose a smaller one.", field="pdf")


def validate_pdf(content: bytes) -> None:
    check_pdf_size(len(content))
    try:
        PdfReader(BytesIO(content)).get_page(0)
    except FileNotDecryptedError as error:
        raise RequestError(
            "That PDF needs a password. Choose a copy without one.", field="pdf"
        ) from error
    # For a damaged file, pypdf raises built-in exceptions as well as its own.
    except Exception as error:
        raise RequestError(
            "That file isn’t a PDF we can open. Download the label again.", field="pdf"
        ) from error


@contextmanager
def store_pdf(*, label: Label, content: bytes) -> Iterator[None]:
    """Store the file of an unsaved `label`, and delete it again unless the block saves the row.

    The storage may be remote, so enter this before `lock_team`.
    """
    # A name of its own, since concurrent requests can each store a file for one label ID.
    label.pdf.save(f"{uuid4()}.pdf", ContentFile(content), save=False)
    try:
        yield
    finally:
        if not Label.objects.filter(id=label.id, pdf=label.pdf.name).exists():
            label.pdf.delete(save=False)
