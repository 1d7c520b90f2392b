"""Fonts, and the one function through which text enters a PDF's paragraphs."""

import re
import threading
import unicodedata
from collections.abc import Iterator
from contextlib import contextmanager
from functools import cache
from pathlib import Path
from xml.sax.saxutils import escape

from reportlab import rl_config
from reportlab.lib.styles import ParagraphStyle
from reportlab.pdfbase.cidfonts import UnicodeCIDFont
from reportlab.pdfbase.pdfmetrics import registerFont
from reportlab.pdfbase.ttfonts import TTFont
from reportlab.platypus import Paragraph

FONTS_DIRECTORY = Path(__file__).parent / "fonts"
REGULAR_FONT = "DejaVuSansCondensed"
BOLD_FONT = "DejaVuSansCondensed-Bold"
# DejaVu has no Chinese, Japanese or Korean. PDF viewers supply these two standard fonts.
CJK_PATTERN_BY_FONT = {
    "STSong-Light": re.compile(r"[\u3000-\u30ff\u3400-\u9fff\uff00-\uffef]+"),
    "HYGothic-Medium": re.compile(r"[\u3130-\u318f\uac00-\ud7af]+"),
}
CONTROL_CHARACTER_PATTERN = re.compile(r"[\x00-\x09\x0b-\x1f\x7f-\x9f]")

REPORTLAB_LOCK = threading.Lock()


@cache
def configure_reportlab() -> None:
    # ASCII85 makes each image a quarter larger, and ReportLab encodes it in pure Python.
    rl_config.useA85 = False
    for font_name in (REGULAR_FONT, BOLD_FONT):
        registerFont(TTFont(font_name, str(FONTS_DIRECTORY / f"{font_name}.ttf")))
    for font_name in CJK_PATTERN_BY_FONT:
        registerFont(UnicodeCIDFont(font_name))


@contextmanager
def lock_reportlab() -> Iterator[None]:
    """Encloses the building of a PDF: ReportLab's fonts are global and not thread-safe."""
    with REPORTLAB_LOCK:
        configure_reportlab()
        yield


def create_paragraph(text: str, style: ParagraphStyle) -> Paragraph:
    """Shows text literally. Paragraph itself would interpret tags such as <b> and <img>."""
    printable_text = CONTROL_CHARACTER_PATTERN.sub(" ", unicodedata.normalize("NFC", text))
    markup = "<br/>".join(escape(line) for line in printable_text.split("\n") if line.strip())
    for font_name, pattern in CJK_PATTERN_BY_FONT.items():
        markup = pattern.sub(rf'<font name="{font_name}">\g<0></font>', markup)
    return Paragraph(markup, style)
