"""The production worksheet."""
