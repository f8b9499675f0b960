"""The `/dev/*` routes, which only the development server has."""
