"""Sign-in, sessions and the access dependencies that every route declares."""
