"""Google Play verification."""
