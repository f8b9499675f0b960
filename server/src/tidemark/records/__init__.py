"""The anesthesia record PDF."""
