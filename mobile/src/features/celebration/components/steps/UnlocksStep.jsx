import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../../../components/shared/Button';
import { Grid } from '../../../../components/shared/Grid';
import { OutfitPreview } from '../../../../components/shared/OutfitPreview';
import { PopIn } from '../../../../components/shared/PopIn';
import { Tag } from '../../../../components/shared/Tag';
import { UnlockableTile } from '../../../../components/shared/UnlockableTile';
import { applyItem, isEquipped } from '../../../../domain/outfit';
import { useOutfit } from '../../../../hooks/useOutfit';
import { useServices } from '../../../../services/ServicesContext';
import { colors, spacing } from '../../../../theme';
import { StepLayout } from './StepLayout';

/** A tile previews its item, and "Wear it now" saves it. Both call `onInteraction`. */
export function UnlocksStep({ step: { items, itemStartsMs }, record: { child }, onInteraction }) {
  const { audio } = useServices();
  const { wearItem } = useOutfit(child.id);
  const [selectedItem, setSelectedItem] = useState(items[0]);
  const isWorn = isEquipped(child, selectedItem);

  function selectItem(item) {
    onInteraction();
    audio.speakPrompt(`${item.kind}-${item.id}`);
    setSelectedItem(item);
  }

  function wearSelectedItem() {
    onInteraction();
    audio.speakPrompt('reward-outfit');
    wearItem(selectedItem);
  }

  return (
    <StepLayout
      title={`${items.length} new things!`}
      renderStage={() => (
        <>
          <OutfitPreview child={applyItem(child, selectedItem)} style={StyleSheet.absoluteFill} />
          <Tag label={selectedItem.name} backgroundColor={colors.card} style={styles.name} />
        </>
      )}
    >
      <Grid role="radiogroup" aria-label="New things" columnCount={4} gap={spacing.sm}>
        {items.map((item, index) => (
          <PopIn key={item.id} delayMs={itemStartsMs[index]} initialScale={0.2}>
            <UnlockableTile
              item={item}
              caption={null}
              isSelected={item === selectedItem}
              onPress={() => selectItem(item)}
            />
          </PopIn>
        ))}
      </Grid>
      <Button
        label={isWorn ? 'Looking good!' : 'Wear it now'}
        icon={isWorn ? 'check-bold' : 'tshirt-crew'}
        variant={isWorn ? 'secondary' : 'gold'}
        size="large"
        onPress={wearSelectedItem}
      />
    </StepLayout>
  );
}

const styles = StyleSheet.create({
  name: { position: 'absolute', left: spacing.sm, bottom: spacing.sm },
});
