import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';

import { useReduceMotion } from './useReduceMotion';

const BOUNCY_SPRING = { friction: 7, tension: 90 };
const GENTLE_SPRING = { stiffness: 50, damping: 15 };

export function useAnimatedValue(initialValue) {
  const [value] = useState(() => new Animated.Value(initialValue));
  return value;
}

/** Returns a value that springs to each new `toValue`. With Reduce Motion it does not overshoot. */
export function useSpringValue(
  toValue,
  { initialValue = toValue, delayMs = 0, isGentle = false } = {},
) {
  const value = useAnimatedValue(initialValue);
  const isMotionReduced = useReduceMotion();
  useEffect(() => {
    const animation = Animated.spring(value, {
      ...(isGentle ? GENTLE_SPRING : BOUNCY_SPRING),
      useNativeDriver: true,
      toValue,
      delay: delayMs,
      overshootClamping: isMotionReduced,
    });
    animation.start();
    return () => animation.stop();
  }, [value, toValue, delayMs, isGentle, isMotionReduced]);
  return value;
}

/** Returns a value that runs linearly from 0 to 1 once, starting when `isEnabled` is true. */
export function useTimedProgress(durationMs, isEnabled = true) {
  const value = useAnimatedValue(0);
  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    const config = {
      toValue: 1,
      duration: durationMs,
      easing: Easing.linear,
      useNativeDriver: true,
    };
    const animation = Animated.timing(value, config);
    animation.start();
    return () => animation.stop();
  }, [value, durationMs, isEnabled]);
  return value;
}

/** Returns a value that repeats linearly from 0 to 1. It stays 0 with Reduce Motion or when disabled. */
export function useLoopProgress(periodMs, isEnabled = true) {
  const value = useAnimatedValue(0);
  const isRunning = !useReduceMotion() && isEnabled;
  useEffect(() => {
    function startLoop() {
      value.setValue(0);
      // The native driver repeats without JavaScript. Any other driver finishes after one period.
      Animated.timing(value, {
        toValue: 1,
        duration: periodMs,
        easing: Easing.linear,
        iterations: -1,
        isInteraction: false,
        useNativeDriver: true,
      }).start(({ finished }) => finished && startLoop());
    }
    if (isRunning) {
      startLoop();
    }
    return () => value.setValue(0);
  }, [value, periodMs, isRunning]);
  return value;
}

/** The phase at which a wave starts midway between its two values. */
export const QUARTER_PERIOD = 0.25;
const WAVE_INPUTS = Array.from({ length: 17 }, (_, index) => index / 16);

/** Maps one period of `progress` to a cosine wave from `restValue` to `peakValue` and back. */
export function interpolateWave(progress, restValue, peakValue, phase = 0) {
  // The native driver has no easing in interpolations, so the curve is sampled.
  const outputRange = WAVE_INPUTS.map(
    (input) =>
      restValue + ((peakValue - restValue) * (1 - Math.cos((input + phase) * 2 * Math.PI))) / 2,
  );
  return progress.interpolate({ inputRange: WAVE_INPUTS, outputRange });
}
