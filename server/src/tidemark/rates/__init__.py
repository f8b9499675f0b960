"""Rates, and the price of a case."""
