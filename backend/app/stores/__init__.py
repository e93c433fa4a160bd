"""Verifiers that convert store data into transaction snapshots."""
