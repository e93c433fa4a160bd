"""Purchase verification API."""
