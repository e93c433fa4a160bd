import { useState } from 'react';
import { useSelector } from 'react-redux';

import { STORIES } from '../../../catalog/stories';
import { Card } from '../../../components/shared/Card';
import { NoChildrenView } from '../../../components/shared/NoChildrenView';
import { Screen } from '../../../components/shared/Screen';
import { selectToday } from '../../../store/slices/clockSlice';
import { selectActiveChildId, selectChildRecords } from '../../../store/slices/familySlice';
import { ActivityCard } from '../components/ActivityCard';
import { DashboardHeader } from '../components/DashboardHeader';
import { FamilyMenu } from '../components/FamilyMenu';
import { HelpMenu } from '../components/HelpMenu';
import { LastStoryCard } from '../components/LastStoryCard';
import { NoSessionsCard } from '../components/NoSessionsCard';
import { RecentSessions } from '../components/RecentSessions';

export function DashboardScreen({ navigation }) {
  const records = useSelector(selectChildRecords);
  const today = useSelector(selectToday);
  const [selectedChildId, setSelectedChildId] = useState(useSelector(selectActiveChildId));
  const record = records.find(({ child }) => child.id === selectedChildId) ?? records[0];
  const sessions = record?.recentSessions ?? [];
  const lastStory = STORIES.find(({ id }) => id === record?.heardIds.story.at(-1));

  return (
    <Screen
      header={
        <DashboardHeader
          records={records}
          selectedChild={record?.child}
          today={today}
          onSelectChild={setSelectedChildId}
          onBack={navigation.goBack}
        />
      }
    >
      {!record && (
        <Card variant="parent">
          <NoChildrenView />
        </Card>
      )}
      {record && sessions.length === 0 && <NoSessionsCard child={record.child} />}
      {sessions.length > 0 && <ActivityCard sessions={sessions} today={today} />}
      <FamilyMenu records={records} selectedRecord={record} />
      {lastStory && <LastStoryCard story={lastStory} />}
      {sessions.length > 0 && <RecentSessions sessions={sessions} today={today} />}
      <HelpMenu child={record?.child} />
    </Screen>
  );
}
