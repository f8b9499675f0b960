"""The superbill PDF."""
