"""The speaking voice: character voices, pace and intonation."""
