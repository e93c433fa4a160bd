"""Text analysis and speech synthesis."""
