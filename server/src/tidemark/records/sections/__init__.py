"""The text sections of the anesthesia record."""
