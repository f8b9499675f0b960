"""Interfaces to external systems, with their production implementations."""
