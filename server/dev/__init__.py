"""The development server: the real application with fake adapters and sample data."""
