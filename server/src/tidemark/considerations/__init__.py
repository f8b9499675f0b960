"""Anesthesia considerations: a rule-based draft, the provider's edits and their approval."""
