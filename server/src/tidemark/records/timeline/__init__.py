"""The trend graph, vitals grid, drug rows and event marks, which share one time axis."""
