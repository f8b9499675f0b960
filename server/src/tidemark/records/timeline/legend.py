from reportlab.platypus import Flowable

from tidemark.pdf import theme
from tidemark.pdf.fonts import REGULAR_FONT
from tidemark.pdf.text import draw_text, measure_text
from tidemark.records.timeline import symbols
from tidemark.records.vital_formats import ARTIFACT_TEXT

LEGEND_HEIGHT = 13
SYMBOL_WIDTH = 6
ITEM_SPACING = 11
LEGEND_STYLE = theme.create_style(REGULAR_FONT, 6.5, theme.MUTED_TEXT)
LEGEND_ITEMS: dict[str, list[symbols.DrawSymbol]] = {
    "Entered by hand": [symbols.draw_corner_mark],
    "Value or 5-minute range outside target": [symbols.draw_up_arrow, symbols.draw_down_arrow],
    "[ ] = template default, not measured": [],
    f"{ARTIFACT_TEXT} = artifact": [],
    "+ = present": [],
    "SV = spontaneous ventilation": [],
    "Bar = infusion": [],
}


class GridLegend(Flowable):
    def __init__(self) -> None:
        super().__init__()
        self.width, self.height = theme.CONTENT_WIDTH, LEGEND_HEIGHT

    def draw(self) -> None:
        x: float = theme.CELL_PADDING
        for text, item_symbols in LEGEND_ITEMS.items():
            for draw_symbol in item_symbols:
                draw_symbol(self.canv, x + 2, self.height / 2)
                x += SYMBOL_WIDTH
            draw_text(self.canv, x, self.height / 2, text, LEGEND_STYLE)
            x += measure_text(text, LEGEND_STYLE) + ITEM_SPACING
