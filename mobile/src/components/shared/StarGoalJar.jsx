import { StyleSheet, View } from 'react-native';

import { countGoalStars } from '../../domain/starGoal';
import { CoverIllustration, Illustration } from './Illustration';

const STAR_SIZE = 0.21;
const ROW_CENTERS_Y = [0.83, 0.72, 0.61, 0.5, 0.39];
const CENTERS_X_BY_ROW_PARITY = [
  [0.31, 0.44, 0.57, 0.69],
  [0.35, 0.5, 0.65],
];
/** In filling order. Coordinates are fractions of the jar's image. */
const STAR_POSITIONS = ROW_CENTERS_Y.flatMap((centerY, rowIndex) =>
  CENTERS_X_BY_ROW_PARITY[rowIndex % 2].map((centerX, columnIndex) => ({
    left: centerX - STAR_SIZE / 2,
    top: centerY - STAR_SIZE / 2,
    rotate: `${((rowIndex * 37 + columnIndex * 23) % 60) - 30}deg`,
  })),
);

/** A square of `size`. The jar is empty only at 0 stars and full only at `goal.targetStars`. */
export function StarGoalJar({ goal, size, starCount = countGoalStars(goal) }) {
  const scaledCount = Math.floor((STAR_POSITIONS.length * starCount) / goal.targetStars);
  const drawnCount = Math.max(scaledCount, Math.min(starCount, 1));
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      {STAR_POSITIONS.slice(0, drawnCount).map(({ left, top, rotate }, index) => (
        <Illustration
          key={index}
          imageKey="icons/star"
          size={STAR_SIZE * size}
          style={[styles.star, { left: left * size, top: top * size, transform: [{ rotate }] }]}
        />
      ))}
      <CoverIllustration imageKey="icons/jar" />
    </View>
  );
}

const styles = StyleSheet.create({
  star: { position: 'absolute' },
});
