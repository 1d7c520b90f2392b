import pypdfium2


def read_pdf_text(pdf):
    """Returns the text of all pages, with each run of white space as one space."""
    with pypdfium2.PdfDocument(pdf) as document:
        text = " ".join(page.get_textpage().get_text_range() for page in document)
    return " ".join(text.split())


def list_image_sizes(pdf):
    with pypdfium2.PdfDocument(pdf) as document:
        return [
            page_object.get_px_size()
            for page in document
            for page_object in page.get_objects()
            if isinstance(page_object, pypdfium2.PdfImage)
        ]


def render_pages(pdf, pixels_per_mm):
    with pypdfium2.PdfDocument(pdf) as document:
        return [page.render(scale=pixels_per_mm * 25.4 / 72).to_pil() for page in document]
