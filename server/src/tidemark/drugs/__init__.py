"""The practice's drug list."""
