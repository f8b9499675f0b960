"""The append-only record of access to patient data."""
