"""Renders Brushwood's audio from text and scores."""
