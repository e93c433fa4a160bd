"""The timing rules that every story variant must satisfy."""

from collections.abc import Iterator, Sequence

from brushwood_audio.narration.utterance import PADDING_SECONDS
from brushwood_audio.stories.timeline import Act

MAX_SILENCE_SECONDS = 3


def find_violations(key: str, acts: Sequence[Act]) -> Iterator[str]:
    # The silence at the end of an act lasts until the next cue, or until the timer ends.
    following_starts = [*(act.segments[0].start_seconds for act in acts[1:]), acts[-1].end_seconds]
    for act_number, (act, following_start) in enumerate(
        zip(acts, following_starts, strict=True), 1
    ):
        silence_seconds = _get_longest_silence(act, following_start)
        if act.spare_seconds < 0:
            yield f"{key}: act {act_number} overruns its quadrant by {-act.spare_seconds:.2f} s"
        elif silence_seconds > MAX_SILENCE_SECONDS:
            yield (
                f"{key}: act {act_number} is silent for {silence_seconds:.2f} s; "
                f"the limit is {MAX_SILENCE_SECONDS} s"
            )


def format_remaining_time(key: str, acts: Sequence[Act]) -> str:
    columns = "  ".join(f"{act.spare_seconds:+5.1f}" for act in acts)
    return f"{key:<32} spare seconds per act: {columns}"


def _get_longest_silence(act: Act, following_start: float) -> float:
    next_starts = [*(segment.start_seconds for segment in act.segments[1:]), following_start]
    longest_gap = max(
        next_start - segment.end_seconds
        for segment, next_start in zip(act.segments, next_starts, strict=True)
    )
    return longest_gap + 2 * PADDING_SECONDS
