import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { AppText } from '../../../components/shared/AppText';
import { Card } from '../../../components/shared/Card';
import { Illustration } from '../../../components/shared/Illustration';
import { Row } from '../../../components/shared/Row';
import { Touchable } from '../../../components/shared/Touchable';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { selectActiveRecord } from '../../../store/slices/familySlice';
import { spacing } from '../../../theme';

function ActivityTile({ label, imageKey, onPress }) {
  const { isCompact } = useLayoutSize();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.tile}>
      <Card style={styles.card}>
        <Illustration imageKey={imageKey} size={isCompact ? 52 : 72} />
        <AppText variant="label">{label}</AppText>
      </Card>
    </Touchable>
  );
}

/** Links to what stays open after the trial. */
export function FreeActivities() {
  const navigation = useNavigation();
  const { child, heardIds } = useSelector(selectActiveRecord);
  return (
    <Row>
      <ActivityTile
        label="Rewards"
        imageKey="icons/trophy"
        onPress={() => navigation.popTo('ChildTabs', { screen: 'Rewards' })}
      />
      <ActivityTile
        label="Buddy"
        imageKey={`avatars/${child.avatarId}/portrait`}
        onPress={() => navigation.popTo('ChildTabs', { screen: 'Buddy' })}
      />
      {heardIds.story.length > 0 && (
        <ActivityTile
          label="Stories"
          imageKey="icons/book"
          onPress={() => navigation.popTo('StoryList')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1 },
  card: { alignItems: 'center', paddingHorizontal: 0, paddingVertical: spacing.ms },
});
