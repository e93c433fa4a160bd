"""Plans, checks and renders clips of one utterance."""

from collections.abc import Iterable, Mapping
from dataclasses import dataclass

from brushwood_audio.dsp.loudness import master_voice
from brushwood_audio.dsp.signals import to_milliseconds
from brushwood_audio.errors import BuildError, raise_violations
from brushwood_audio.narration.pace import CLIP_PACES
from brushwood_audio.narration.rendering import render_utterance
from brushwood_audio.narration.speakers import NARRATOR, Speaker
from brushwood_audio.narration.utterance import Utterance, plan_utterance
from brushwood_audio.pipeline.assets import write_asset
from brushwood_audio.pipeline.request import BuildRequest


@dataclass(frozen=True)
class Clip:
    key: str
    text: str
    max_duration_ms: int
    source_name: str
    speaker: Speaker = NARRATOR


def index_clips(clips: Iterable[Clip]) -> dict[str, Clip]:
    clips_by_key: dict[str, Clip] = {}
    for clip in clips:
        if existing := clips_by_key.get(clip.key):
            raise BuildError(f"{clip.source_name}: {clip.key} is also in {existing.source_name}")
        clips_by_key[clip.key] = clip
    return clips_by_key


def plan_clip(clip: Clip) -> Utterance:
    """Return the plan at the slowest pace that fits `max_duration_ms`, or else at the fastest."""
    for pace in CLIP_PACES:
        utterance = plan_utterance(clip.text, pace, clip.speaker)
        if to_milliseconds(utterance.duration_seconds) <= clip.max_duration_ms:
            break
    return utterance


def build_clips(request: BuildRequest, clips: Mapping[str, Clip]) -> dict[str, int]:
    """Return the duration in ms by key; render the clips unless `request.is_check`."""
    utterances = {key: plan_clip(clip) for key, clip in clips.items()}
    durations_ms = {key: to_milliseconds(plan.duration_seconds) for key, plan in utterances.items()}
    raise_violations(
        [
            f"{clip.source_name}: {key} lasts {durations_ms[key]} ms; "
            f"the limit is {clip.max_duration_ms} ms"
            for key, clip in clips.items()
            if durations_ms[key] > clip.max_duration_ms
        ]
    )
    if request.is_check:
        for key, duration_ms in durations_ms.items():
            print(f"{key}: {duration_ms} of {clips[key].max_duration_ms} ms")
    else:
        request.run_jobs(_write_clip, utterances)
    return durations_ms


def _write_clip(key: str, utterance: Utterance) -> None:
    write_asset(key, master_voice(render_utterance(utterance)))
