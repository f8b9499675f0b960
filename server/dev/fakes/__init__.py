"""Fake adapters for development and tests."""
