"""The Tidemark API server."""
