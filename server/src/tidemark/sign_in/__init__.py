"""Signing in with an email code, Apple or Google."""
