"""Compiles the scores in content/songs and renders them as sung audio."""
