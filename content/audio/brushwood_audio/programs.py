"""Runs the external programs."""

import subprocess

from brushwood_audio.errors import BuildError


def run_program(
    program: str, *arguments: object, stdin: bytes = b""
) -> subprocess.CompletedProcess[bytes]:
    """Run `program` and capture its output; raise BuildError if it is missing or fails."""
    try:
        return subprocess.run(
            [program, *map(str, arguments)], input=stdin, capture_output=True, check=True
        )
    except FileNotFoundError as error:
        raise BuildError(f"{program} is not on PATH; install it (docs/audio.md)") from error
    except subprocess.CalledProcessError as error:
        stderr = error.stderr.decode(errors="replace").strip()
        raise BuildError(f"{program} exited with status {error.returncode}: {stderr}") from error
