"""Every sound effect by name, at its playback loudness."""

from collections.abc import Callable
from functools import cache

from brushwood_audio.dsp.loudness import normalize_loudness
from brushwood_audio.dsp.signals import FloatArray
from brushwood_audio.effects import foley, vocals
from brushwood_audio.effects.music import JINGLES, THEMES, render_jingle, render_theme

# Generator and loudness in LUFS. Effects are quieter than speech, and frequent ones the quietest.
SYNTHESIZED_EFFECTS: dict[str, tuple[Callable[[], FloatArray], float]] = {
    "boing": (foley.create_boing, -23),
    "bounce": (foley.create_bounce, -25),
    "bump": (foley.create_bump, -24),
    "cheer": (vocals.create_cheer, -20),
    "giggle": (vocals.create_giggle, -21),
    "knock": (foley.create_knock, -25),
    "munch": (foley.create_munch, -26),
    "page-turn": (foley.create_page_turn, -31),
    "pop": (foley.create_pop, -27),
    "rustle": (foley.create_rustle, -28),
    "splash": (foley.create_splash, -24),
    "thunder": (foley.create_thunder, -24),
    "unwrap": (foley.create_unwrap, -24),
    "wave": (foley.create_wave, -25),
    "whoosh": (foley.create_whoosh, -25),
    "wind": (foley.create_wind, -26),
    "yawn": (vocals.create_yawn, -23),
}


@cache
def render_effect(name: str) -> FloatArray:
    if name in JINGLES:
        return render_jingle(name)
    if name in THEMES:
        return render_theme(name)
    create_samples, target_lufs = SYNTHESIZED_EFFECTS[name]
    return normalize_loudness(create_samples(), target_lufs)
