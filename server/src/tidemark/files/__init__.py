"""A patient's photos and documents, encrypted at rest."""
