"""Who pays for a case."""
