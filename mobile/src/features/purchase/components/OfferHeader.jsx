import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ContentColumn } from '../../../components/shared/ContentColumn';
import { IconButton } from '../../../components/shared/IconButton';
import { colors, spacing } from '../../../theme';
import { TrialMeter } from './TrialMeter';

export function OfferHeader({ onBack }) {
  const { top } = useSafeAreaInsets();
  return (
    <ContentColumn style={[styles.header, { paddingTop: top + spacing.sm }]}>
      <IconButton icon="arrow-left" label="Back" onPress={() => onBack()} />
      <TrialMeter textColor={colors.textOnDark} trackColor={colors.glass} />
    </ContentColumn>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', justifyContent: 'space-between', paddingBottom: spacing.xs },
});
