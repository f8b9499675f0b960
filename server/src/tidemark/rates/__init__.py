"""Rates by payer and age band, and the price of a case."""
