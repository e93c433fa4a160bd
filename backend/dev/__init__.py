"""Development entry point and store fakes. Production imports nothing from here."""
