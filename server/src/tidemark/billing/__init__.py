"""Deposits, overage, invoices and refunds."""
