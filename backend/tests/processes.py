import os
import signal
import subprocess
import sys
from contextlib import contextmanager
from dataclasses import dataclass

import httpx

from dev.databases import BACKEND_DIRECTORY
from tests.helpers import find_free_port

TIMEOUT_SECONDS = 60


@dataclass
class ServerProcess:
    process: subprocess.Popen
    client: httpx.Client

    def wait_for_exit(self):
        output, _ = self.process.communicate(timeout=TIMEOUT_SECONDS)
        return self.process.returncode, output

    def stop_server(self, stop_signal=signal.SIGTERM):
        self.process.send_signal(stop_signal)
        return self.wait_for_exit()


@contextmanager
def start_server(*arguments, **variables):
    """Run `python -m ARGUMENTS`. The client retries until the server accepts connections."""
    environment = os.environ | {"API_PORT": str(find_free_port())} | variables
    base_url = f"http://127.0.0.1:{environment['API_PORT']}"
    with (
        httpx.Client(base_url=base_url, transport=httpx.HTTPTransport(retries=8)) as client,
        subprocess.Popen(
            [sys.executable, "-m", *arguments],
            cwd=BACKEND_DIRECTORY,
            env=environment,
            stdout=subprocess.PIPE,
            stderr=subprocess.STDOUT,
            text=True,
        ) as process,
    ):
        try:
            yield ServerProcess(process, client)
        finally:
            process.terminate()


def run_until_exit(*arguments, **variables):
    with start_server(*arguments, **variables) as server:
        return server.wait_for_exit()
