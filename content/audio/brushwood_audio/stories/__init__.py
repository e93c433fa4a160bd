"""Story variants and bedtime page clips."""
