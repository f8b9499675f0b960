"""The requests that change several features in one transaction."""
