"""Fonts, styles and page layout that all PDFs share."""
