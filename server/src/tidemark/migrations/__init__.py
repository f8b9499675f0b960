"""Alembic revisions and the function that applies them."""
