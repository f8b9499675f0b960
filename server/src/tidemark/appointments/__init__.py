"""Scheduled cases."""
