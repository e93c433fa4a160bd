import { StyleSheet } from 'react-native';

import { useLayoutSize } from '../../hooks/useLayoutSize';
import { colors, radii, sizes, spacing } from '../../theme';
import { Button } from './Button';
import { Illustration } from './Illustration';
import { PopIn } from './PopIn';
import { Row } from './Row';

/** A list's Start button. It shows the selected item, whose card may have scrolled out of view. */
export function StartBar({ imageKey, title, onStart }) {
  const coverSize = sizes.mainButton * useLayoutSize().scale - 2 * spacing.xs;
  return (
    <Row>
      <PopIn key={imageKey} style={styles.frame}>
        <Illustration
          imageKey={imageKey}
          size={coverSize}
          resizeMode="cover"
          resizeMethod="resize"
          style={styles.cover}
        />
      </PopIn>
      <Button
        label="Start"
        detail={title}
        icon="play"
        size="large"
        onPress={onStart}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: { padding: spacing.xs, borderRadius: radii.card, backgroundColor: colors.mint },
  cover: { borderRadius: radii.card - spacing.xs },
  button: { flex: 1 },
});
