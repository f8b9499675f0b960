"""Anesthesia considerations, drafted from the intake."""
