"""Signal processing, MIDI rendering and encoding."""
