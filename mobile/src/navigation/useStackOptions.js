import { StyleSheet } from 'react-native';

import { useReduceMotion } from '../hooks/useReduceMotion';
import { colors } from '../theme';

export function useStackOptions() {
  return {
    headerShown: false,
    animation: useReduceMotion() ? 'fade' : undefined,
    cardStyle: styles.card,
  };
}

const styles = StyleSheet.create({
  card: { flex: 1, backgroundColor: colors.background },
});
