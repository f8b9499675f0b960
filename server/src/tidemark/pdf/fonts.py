"""Registers the embedded fonts, and chooses one for each character."""

import unicodedata
from itertools import groupby
from pathlib import Path
from typing import NamedTuple

from reportlab.pdfbase.pdfmetrics import registerFont
from reportlab.pdfbase.ttfonts import TTFont

FONT_DIRECTORY = Path(__file__).parent / "font_files"
REGULAR_FONT = "Cairo-Medium"
BOLD_FONT = "Cairo-Bold"
FALLBACK_FONTS = {REGULAR_FONT: "NotoSans-Regular", BOLD_FONT: "NotoSans-Bold"}


class FontRun(NamedTuple):
    font_name: str
    text: str


def _register_font(font_name: str) -> frozenset[str]:
    """Register `font_name` with reportlab and return the characters that it has glyphs for."""
    font = TTFont(font_name, str(FONT_DIRECTORY / f"{font_name}.ttf"))
    registerFont(font)
    return frozenset(map(chr, font.face.charToGlyph)) - {"\0"}


CHARACTERS_BY_FONT = {name: _register_font(name) for name in (*FALLBACK_FONTS, *FALLBACK_FONTS.values())}


def split_font_runs(line: str, font_name: str) -> list[FontRun]:
    """Split `line` between `font_name` and its fallback. A character in neither prints as "[U+674E]"."""
    line = unicodedata.normalize("NFC", line)
    candidates = (font_name, FALLBACK_FONTS[font_name])
    for candidate in candidates:
        if CHARACTERS_BY_FONT[candidate].issuperset(line):
            return [FontRun(candidate, line)]

    def find_font(character: str) -> str | None:
        return next((name for name in candidates if character in CHARACTERS_BY_FONT[name]), None)

    return [
        FontRun(name, "".join(characters))
        if name
        else FontRun(font_name, "".join(f"[U+{ord(character):04X}]" for character in characters))
        for name, characters in groupby(line, find_font)
    ]
