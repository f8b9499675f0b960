"""Sends a chart and freezes its rate in one transaction."""
