"""The signed-in practice's own details."""
