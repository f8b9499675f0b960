"""Vitals kits: ingest, sessions and the relay."""
