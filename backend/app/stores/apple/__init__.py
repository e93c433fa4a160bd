"""App Store verification."""
