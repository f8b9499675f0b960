"""The chart's JSON shapes, which the API and the stored documents share."""
