"""Providers' chart templates."""
