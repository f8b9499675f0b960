"""Read models that combine appointments, patients, offices and charts."""
