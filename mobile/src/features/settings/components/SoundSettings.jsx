import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { Icon } from '../../../components/shared/Icon';
import { IconButton } from '../../../components/shared/IconButton';
import { MenuGroup } from '../../../components/shared/MenuGroup';
import { MenuRow } from '../../../components/shared/MenuRow';
import { Row } from '../../../components/shared/Row';
import { useSave } from '../../../hooks/useSave';
import { useTimeout } from '../../../hooks/useTimeout';
import { useServices } from '../../../services/ServicesContext';
import { selectSettings, updateSettings } from '../../../store/slices/settingsSlice';
import { colors, sizes, spacing } from '../../../theme';

const SAMPLE_PROMPT_ID = 'home-ready';
const SAVE_DELAY_MS = 500;

export function SoundSettings() {
  const { audio } = useServices();
  const save = useSave();
  const { volume } = useSelector(selectSettings);
  // Null unless the slider is being dragged or saved, so a failed save moves it back.
  const [draftPercent, setDraftPercent] = useState(null);
  const percent = draftPercent ?? Math.round(volume * 100);

  async function saveVolume(nextPercent) {
    const { isSaved } = await save(updateSettings({ volume: nextPercent / 100 }));
    setDraftPercent(null);
    if (isSaved) {
      audio.playEffect('chime');
    }
  }

  // A screen reader changes the value without a sliding-complete event.
  useTimeout(() => saveVolume(percent), draftPercent === null ? null : SAVE_DELAY_MS, draftPercent);

  return (
    <MenuGroup title="Sound">
      <View style={styles.volume}>
        <MenuRow
          icon={percent === 0 ? 'volume-off' : 'music-note'}
          tone="sky"
          title={percent === 0 ? 'Sound is off' : `Volume ${percent}%`}
          detail="Stories, songs and effects"
          trailing={
            <IconButton
              icon="play"
              label="Play a sample"
              variant="solid"
              onPress={() => audio.speakPrompt(SAMPLE_PROMPT_ID)}
            />
          }
        />
        <Row>
          <Icon name="volume-low" color={colors.textSecondary} />
          <Slider
            accessibilityLabel="Volume"
            value={percent}
            minimumValue={0}
            maximumValue={100}
            step={5}
            onValueChange={setDraftPercent}
            onSlidingComplete={saveVolume}
            minimumTrackTintColor={colors.primaryLight}
            maximumTrackTintColor={colors.outline}
            thumbTintColor={colors.primary}
            style={styles.slider}
          />
          <Icon name="volume-high" color={colors.textSecondary} />
        </Row>
      </View>
    </MenuGroup>
  );
}

const styles = StyleSheet.create({
  volume: { paddingTop: spacing.sm },
  slider: { flex: 1, height: sizes.parentTarget },
});
