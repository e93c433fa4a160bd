"""Measurements of the encoded audio."""
