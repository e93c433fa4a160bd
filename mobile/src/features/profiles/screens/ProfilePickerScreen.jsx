import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { AppText } from '../../../components/shared/AppText';
import { Button } from '../../../components/shared/Button';
import { Card } from '../../../components/shared/Card';
import { Grid } from '../../../components/shared/Grid';
import { IconButton } from '../../../components/shared/IconButton';
import { CoverIllustration } from '../../../components/shared/Illustration';
import { Row } from '../../../components/shared/Row';
import { Screen } from '../../../components/shared/Screen';
import { StateView } from '../../../components/shared/StateView';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { useSpokenPrompt } from '../../../hooks/useSpokenPrompt';
import {
  childSelected,
  selectChildRecords,
  selectUnreadableChildIds,
} from '../../../store/slices/familySlice';
import { spacing } from '../../../theme';
import { FreeSessionsTag } from '../components/FreeSessionsTag';
import { ProfileCard, UnreadableProfileCard } from '../components/ProfileCard';

const SINGLE_CARD_WIDTH_FRACTION = 0.72;
const GRID_CARD_WIDTH_FRACTION = 0.44;

export function ProfilePickerScreen({ navigation }) {
  const dispatch = useDispatch();
  const records = useSelector(selectChildRecords);
  const unreadableChildIds = useSelector(selectUnreadableChildIds);
  const { contentWidth } = useLayoutSize();
  const profileCount = records.length + unreadableChildIds.length;
  const isSingle = profileCount === 1;
  const pictureSize =
    contentWidth * (isSingle ? SINGLE_CARD_WIDTH_FRACTION : GRID_CARD_WIDTH_FRACTION);
  useSpokenPrompt(records.length > 0 ? 'who-is-brushing' : null);

  function openHome(childId) {
    dispatch(childSelected(childId));
    navigation.navigate('ChildTabs');
  }

  function openParentScreen(screen, params) {
    navigation.navigate('Parent', { screen, params });
  }

  return (
    <Screen statusBarStyle="dark" background={<CoverIllustration imageKey="scenes/village" />}>
      <Row>
        <AppText variant="title" role="heading" style={styles.title}>
          Who’s brushing?
        </AppText>
        <IconButton
          icon="cog"
          label="Parent area"
          variant="solid"
          onPress={() => navigation.navigate('Parent')}
        />
      </Row>
      <View style={styles.profiles}>
        {profileCount === 0 ? (
          <Card>
            <StateView
              imageKey="spots/no-children"
              title="Nobody’s here yet"
              message="Add a child, and pick an animal friend to brush with."
            >
              <Button
                label="Add first child"
                size="large"
                onPress={() => openParentScreen('ChildEditor')}
              />
            </StateView>
          </Card>
        ) : (
          <Grid
            columnCount={isSingle ? 1 : 2}
            style={[styles.grid, isSingle && { width: pictureSize, alignSelf: 'center' }]}
          >
            {records.map(({ child }, index) => (
              <ProfileCard
                key={child.id}
                child={child}
                index={index}
                pictureSize={pictureSize}
                onPress={() => openHome(child.id)}
              />
            ))}
            {unreadableChildIds.map((childId) => (
              <UnreadableProfileCard
                key={childId}
                pictureSize={pictureSize}
                onPress={() => openParentScreen('ProfileRecovery', { childId })}
              />
            ))}
          </Grid>
        )}
      </View>
      <FreeSessionsTag />
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, paddingLeft: spacing.sm },
  profiles: { flexGrow: 1, justifyContent: 'center' },
  grid: { justifyContent: 'center' },
});
