import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { AppText } from '../../../components/shared/AppText';
import { Button } from '../../../components/shared/Button';
import { IconButton } from '../../../components/shared/IconButton';
import { Row } from '../../../components/shared/Row';
import { StateView } from '../../../components/shared/StateView';
import { useSpokenPrompt } from '../../../hooks/useSpokenPrompt';
import {
  childSelected,
  selectChildRecords,
  selectUnreadableChildIds,
} from '../../../store/slices/familySlice';
import { spacing } from '../../../theme';
import { FreeSessionsTag } from '../components/FreeSessionsTag';
import { ProfileCard, UnreadableProfileCard } from '../components/ProfileCard';
import { SceneScreen } from '../../../components/shared/SceneScreen';
import { useProfileLayout } from '../hooks/useProfileLayout';
import { Grid } from '../../../components/shared/Grid';

export function ProfilePickerScreen({ navigation }) {
  const dispatch = useDispatch();
  const records = useSelector(selectChildRecords);
  const unreadableChildIds = useSelector(selectUnreadableChildIds);
  const profileCount = records.length + unreadableChildIds.length;
  const layout = useProfileLayout(profileCount);
  useSpokenPrompt(records.length > 0 ? 'who-is-brushing' : null);

  function openHome(childId) {
    dispatch(childSelected(childId));
    navigation.navigate('ChildTabs');
  }

  function openParentScreen(screen, params) {
    navigation.navigate('Parent', { screen, params });
  }

  const addButtonProps =
    profileCount === 0
      ? { label: 'Add first child', size: 'large' }
      : { label: 'Add a child', icon: 'plus', variant: 'secondary' };

  return (
    <SceneScreen
      imageKey="scenes/village"
      statusBarStyle="dark"
      header={
        <Row style={styles.header}>
          <FreeSessionsTag />
          <IconButton
            icon="cog"
            label="Parent area"
            variant="solid"
            onPress={() => navigation.navigate('Parent')}
            style={styles.parentButton}
          />
        </Row>
      }
      footer={<Button {...addButtonProps} onPress={() => openParentScreen('ChildEditor')} />}
    >
      {profileCount === 0 ? (
        <StateView
          imageKey="spots/no-children"
          title="Nobody’s here yet"
          message="Add a child, and pick a brushing buddy."
        />
      ) : (
        <>
          <AppText variant="title" role="heading" align="center">
            Who’s brushing?
          </AppText>
          <Grid columnCount={layout.columnCount} style={styles.grid}>
            {records.map((record) => (
              <ProfileCard
                key={record.child.id}
                record={record}
                layout={layout}
                onPress={() => openHome(record.child.id)}
              />
            ))}
            {unreadableChildIds.map((childId) => (
              <UnreadableProfileCard
                key={childId}
                layout={layout}
                onPress={() => openParentScreen('ProfileRecovery', { childId })}
              />
            ))}
          </Grid>
        </>
      )}
    </SceneScreen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.sm },
  grid: { justifyContent: 'center' },
  parentButton: { marginLeft: 'auto' },
});
