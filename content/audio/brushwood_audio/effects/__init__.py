"""Sound effects and background music."""
