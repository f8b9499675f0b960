"""Anesthesia charts and the operations that edit them."""
