"""Physical sounds, synthesized from noise and gliding tones."""

from brushwood_audio.dsp.signals import FloatArray
from brushwood_audio.effects.generators import create_noise, create_tone, mix_layers

DECAY_CURVE = [1, 0.45, 0.18, 0.06, 0]


def create_pop() -> FloatArray:
    return create_tone(0.11, [380, 760, 1050], DECAY_CURVE)


def create_bounce() -> FloatArray:
    return create_tone(0.26, [250, 210, 330, 440, 500], [1, 0.7, 0.4, 0.15, 0])


def create_boing() -> FloatArray:
    return create_tone(0.6, [160, 380, 260, 430, 310, 460, 360, 480, 410, 490], [1, 0.7, 0.3, 0])


def create_bump() -> FloatArray:
    body = create_tone(0.25, [230, 140, 110], DECAY_CURVE)
    impact = create_noise(0.08, [700, 300], DECAY_CURVE)
    return mix_layers((0, body), (0, 0.4 * impact), (0.2, 0.35 * body))


def create_knock() -> FloatArray:
    resonance = create_tone(0.08, [330, 290], DECAY_CURVE)
    knock = mix_layers((0, resonance), (0, 0.5 * create_noise(0.03, [1100, 700], DECAY_CURVE)))
    return mix_layers((0, knock), (0.15, 0.8 * knock), (0.3, knock))


def create_munch() -> FloatArray:
    crunch_curve = [1, 0.3, 0.8, 0.2, 0.5, 0.1, 0.2, 0]
    jaw = create_tone(0.1, [240, 170], DECAY_CURVE)
    return mix_layers(
        (0, create_noise(0.15, [2200, 900], crunch_curve)),
        (0.24, 0.8 * create_noise(0.14, [1800, 800], crunch_curve)),
        (0.48, 0.6 * create_noise(0.13, [1400, 600], crunch_curve)),
        *((start_seconds, jaw) for start_seconds in (0, 0.24, 0.48)),
    )


def create_page_turn() -> FloatArray:
    return create_noise(0.38, [1200, 2600, 3200, 1100], [0, 0.3, 0.8, 0.5, 0.2, 0.7, 0.1, 0])


def create_rustle() -> FloatArray:
    gain_curve = [0, 0.7, 0.2, 1, 0.3, 0.8, 0.15, 0.9, 0.3, 0.5, 0.1, 0.3, 0]
    return create_noise(0.65, [2600, 3600, 2400, 3400, 2800], gain_curve)


def create_unwrap() -> FloatArray:
    ribbon = create_tone(0.4, [392, 494, 784], [0, 0.6, 1, 0])
    return mix_layers((0, 0.4 * create_rustle()), (0.25, 0.5 * ribbon), (0.66, 1.5 * create_pop()))


def create_splash() -> FloatArray:
    droplets = [
        (start_seconds, 0.5 * create_tone(0.07, [pitch_hz, 1.6 * pitch_hz], DECAY_CURVE))
        for start_seconds, pitch_hz in [(0.2, 700), (0.29, 1050), (0.4, 820), (0.52, 1200)]
    ]
    spray = create_noise(0.75, [1100, 2800, 2200, 1800], [0.2, 1, 0.5, 0.3, 0.15, 0.08, 0.03, 0], 1)
    return mix_layers(
        (0, 1.5 * create_tone(0.12, [220, 520], DECAY_CURVE)), (0.02, spray), *droplets
    )


def create_thunder() -> FloatArray:
    return create_noise(1.4, [420, 220, 260, 170, 130], [0, 1, 0.5, 0.8, 0.35, 0.5, 0.2, 0.1, 0])


def create_wave() -> FloatArray:
    return create_noise(1.4, [400, 1100, 1900, 2600], [0, 0.8, 1, 0.5, 0.25, 0.1, 0], 1.1)


def create_whoosh() -> FloatArray:
    return create_noise(0.55, [350, 1900, 500], [0, 0.4, 1, 0.3, 0], 0.5)


def create_wind() -> FloatArray:
    return create_noise(1.4, [420, 820, 560, 700, 400], [0, 1, 0.7, 0.5, 0], 0.2)
