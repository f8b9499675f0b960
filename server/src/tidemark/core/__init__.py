"""Infrastructure that every feature uses: settings, database, errors and base schemas."""
