"""Errors that the command line prints without a traceback."""

from collections.abc import Sequence


class BuildError(Exception):
    """An invalid source file, a violated duration limit or a missing dependency."""


def raise_violations(violations: Sequence[str]) -> None:
    """Raise one BuildError that lists every violation, if there is any."""
    if violations:
        raise BuildError("\n".join(violations))
