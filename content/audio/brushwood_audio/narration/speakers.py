"""Character voices, all derived from the one HTS voice."""

from dataclasses import dataclass

from brushwood_audio.speech.vocoder import NEUTRAL_ALPHA


@dataclass(frozen=True)
class Speaker:
    """`pitch_range` scales the intonation and `duration_scale` every phone.

    An `alpha` above NEUTRAL_ALPHA lowers the formants, which suggests a larger animal.
    """

    shift_semitones: float
    alpha: float
    pitch_range: float
    duration_scale: float


NARRATOR = Speaker(0, NEUTRAL_ALPHA, 1.5, 1)

# Keyed by avatar id. Word error rate rises steeply above a shift of 3 semitones.
SPEAKERS = {
    "narrator": NARRATOR,
    "mouse": Speaker(3, 0.42, 1.4, 0.98),
    "rabbit": Speaker(3, 0.44, 1.3, 1.02),
    "squirrel": Speaker(2.5, 0.43, 1.7, 0.95),
    "hedgehog": Speaker(2.5, 0.425, 1.3, 1.02),
    "frog": Speaker(2.5, 0.46, 1.7, 1),
    "penguin": Speaker(2, 0.435, 1.5, 1.05),
    "fox": Speaker(2, 0.44, 1.8, 0.98),
    "duck": Speaker(1, 0.415, 1.9, 1),
    "cat": Speaker(1.5, 0.43, 1.6, 1.08),
    "panda": Speaker(1.5, 0.47, 1.4, 1.05),
    "otter": Speaker(-1.5, 0.43, 2, 0.98),
    "deer": Speaker(-2, 0.46, 1.2, 1.05),
    "raccoon": Speaker(-2.5, 0.435, 1.9, 0.97),
    "owl": Speaker(-3, 0.47, 2, 1.05),
    "dog": Speaker(-3.5, 0.475, 1.9, 0.97),
    "elephant": Speaker(-4, 0.49, 1.6, 1.06),
    "beaver": Speaker(-4.5, 0.46, 1.4, 1),
    "lion": Speaker(-5, 0.485, 1.9, 1),
    "bear": Speaker(-6, 0.5, 1.5, 1.04),
    "turtle": Speaker(-7, 0.48, 1.2, 1.14),
}
