import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/shared/AppText';
import { InlineIllustration } from '../../../components/shared/Illustration';
import { Row } from '../../../components/shared/Row';
import { Touchable } from '../../../components/shared/Touchable';
import { colors, radii, sizes, spacing } from '../../../theme';
import { useIsTextLarge } from '../hooks/useIsTextLarge';

export function SectionTabs({ sections, selectedSection, onSelect }) {
  const flexDirection = useIsTextLarge() ? 'column' : 'row';
  return (
    <Row role="tablist" gap={0} style={styles.tabs}>
      {sections.map((section) => {
        const isSelected = section === selectedSection;
        return (
          <Touchable
            key={section.id}
            role="tab"
            aria-label={section.label}
            aria-selected={isSelected}
            onPress={() => onSelect(section)}
            style={[styles.tab, { flexDirection }, isSelected && styles.selectedTab]}
          >
            <InlineIllustration imageKey={section.imageKey} size={30} />
            <AppText variant="labelSmall" color={isSelected ? colors.primary : colors.textOnDark}>
              {section.label}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tabs: { padding: 3, borderRadius: radii.pill, backgroundColor: colors.glassDark },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs,
    minHeight: sizes.childTarget,
    borderRadius: radii.pill,
  },
  selectedTab: { backgroundColor: colors.card },
});
