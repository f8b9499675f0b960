"""The dental offices that a practice visits."""
