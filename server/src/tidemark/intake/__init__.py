"""Health histories and signed consents from the kiosk."""
