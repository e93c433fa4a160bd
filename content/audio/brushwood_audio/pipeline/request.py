"""The command line's request, which every builder receives."""

from collections.abc import Callable, Mapping
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from typing import TypeVar

Source = TypeVar("Source")
Result = TypeVar("Result")


@dataclass(frozen=True)
class BuildRequest:
    """Empty `key_prefixes` select every key. With `is_check`, a builder writes no output."""

    key_prefixes: tuple[str, ...] = ()
    is_check: bool = False
    job_count: int = 1

    def includes_key(self, key: str) -> bool:
        return not self.key_prefixes or key.startswith(self.key_prefixes)

    def includes_directory(self, directory_key: str) -> bool:
        """Return whether any key under `directory_key` can be selected."""
        directory_prefix = f"{directory_key}/"
        return self.includes_key(directory_prefix) or any(
            prefix.startswith(directory_prefix) for prefix in self.key_prefixes
        )

    def select_sources(self, sources: Mapping[str, Source]) -> dict[str, Source]:
        return {key: source for key, source in sources.items() if self.includes_key(key)}

    def run_jobs(
        self, run_job: Callable[[str, Source], Result], sources: Mapping[str, Source]
    ) -> list[Result]:
        """Call `run_job(key, source)` for each item, printing progress; results keep the order."""
        results: list[Result] = []
        # Threads suffice, because external programs do most of the work.
        with ThreadPoolExecutor(self.job_count) as executor:
            pending_results = executor.map(run_job, sources, sources.values())
            for key, result in zip(sources, pending_results, strict=True):
                results.append(result)
                print(f"[{len(results)}/{len(sources)}] {key}", flush=True)
        return results
