"""The users of the signed-in organization."""
