"""Reading the audit events, with the names of their users, devices and patients."""
