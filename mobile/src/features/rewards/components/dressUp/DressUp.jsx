import { useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { ContentColumn } from '../../../../components/shared/ContentColumn';
import { OutfitPreview } from '../../../../components/shared/OutfitPreview';
import { useLayoutSize } from '../../../../hooks/useLayoutSize';
import { useTabBarInset } from '../../../../hooks/useTabBarInset';
import { spacing } from '../../../../theme';
import { OutfitOptions } from './OutfitOptions';
import { OUTFIT_SLOTS, SlotTabs } from './SlotTabs';

/** The preview and the slot tabs stay in position while the options scroll. */
export function DressUp({ record: { child } }) {
  const [slot, setSlot] = useState(OUTFIT_SLOTS[0]);
  const { isCompact, isTablet } = useLayoutSize();
  const phoneHeightFraction = isCompact ? 0.25 : 0.3;
  const previewHeight = useWindowDimensions().height * (isTablet ? 0.42 : phoneHeightFraction);
  const paddingBottom = useTabBarInset();
  return (
    <>
      <ContentColumn style={styles.fixedContent}>
        <OutfitPreview child={child} style={{ height: previewHeight }} />
        <SlotTabs selectedSlot={slot} onSelect={setSlot} />
      </ContentColumn>
      <ScrollView key={slot.id} contentContainerStyle={[styles.options, { paddingBottom }]}>
        <ContentColumn>
          <OutfitOptions child={child} slot={slot} />
        </ContentColumn>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  fixedContent: { gap: spacing.sm, paddingTop: spacing.ms, paddingBottom: spacing.xs },
  options: { paddingTop: spacing.sm },
});
