"""Character voices, all derived from the one HTS voice."""

from dataclasses import dataclass


@dataclass(frozen=True)
class Speaker:
    """`pitch_range` scales the intonation and `duration_scale` every phone.

    A larger `alpha` lowers the formants, which suggests a larger animal.
    """

    shift_semitones: float
    alpha: float
    pitch_range: float
    duration_scale: float


NARRATOR = Speaker(0, 0.475, 1.5, 1)

# Keyed by avatar id. Word error rate rises steeply above a shift of 3 semitones.
SPEAKERS = {
    "narrator": NARRATOR,
    "mouse": Speaker(3, 0.451, 1.4, 0.98),
    "rabbit": Speaker(3, 0.467, 1.3, 1.02),
    "squirrel": Speaker(2.5, 0.459, 1.7, 0.95),
    "hedgehog": Speaker(2.5, 0.455, 1.3, 1.02),
    "frog": Speaker(2.5, 0.483, 1.7, 1),
    "penguin": Speaker(2, 0.463, 1.5, 1.05),
    "fox": Speaker(2, 0.467, 1.8, 0.98),
    "duck": Speaker(1, 0.447, 1.9, 1),
    "cat": Speaker(1.5, 0.459, 1.6, 1.08),
    "panda": Speaker(1.5, 0.491, 1.4, 1.05),
    "otter": Speaker(-1.5, 0.459, 2, 0.98),
    "deer": Speaker(-2, 0.483, 1.2, 1.05),
    "raccoon": Speaker(-2.5, 0.463, 1.9, 0.97),
    "owl": Speaker(-3, 0.491, 2, 1.05),
    "dog": Speaker(-3.5, 0.495, 1.9, 0.97),
    "elephant": Speaker(-4, 0.507, 1.6, 1.06),
    "beaver": Speaker(-4.5, 0.483, 1.4, 1),
    "lion": Speaker(-5, 0.503, 1.9, 1),
    "bear": Speaker(-6, 0.515, 1.5, 1.04),
    "turtle": Speaker(-7, 0.499, 1.2, 1.14),
}
