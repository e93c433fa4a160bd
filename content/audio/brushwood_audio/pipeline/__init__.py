"""Source loading, job scheduling, caching and catalog output."""
