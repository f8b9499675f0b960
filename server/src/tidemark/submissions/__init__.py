"""Reviewing, signing and locking charts."""
