"""Patient files."""
