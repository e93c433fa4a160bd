import { StyleSheet, View } from 'react-native';

import { getSongSlideKey, SONGS } from '../../../catalog/songs';
import { getStoryCoverKey, STORIES } from '../../../catalog/stories';
import { AppText } from '../../../components/shared/AppText';
import { InlineIllustration } from '../../../components/shared/Illustration';
import { MenuGroup } from '../../../components/shared/MenuGroup';
import { MenuRow } from '../../../components/shared/MenuRow';
import { formatClockTime, getClockTime } from '../../../domain/clockTime';
import { formatDuration } from '../../../domain/duration';
import { useIs24HourClock } from '../../../hooks/useIs24HourClock';
import { colors, maxFontScales, radii } from '../../../theme';
import { formatDay } from '../sessionDisplay';

const ROW_COUNT = 5;
const MODE_TITLES = {
  story: 'Story Time',
  sing: 'Sing Along',
  facts: 'Fun Facts',
  fun: 'Fun Mode',
};
const CATALOGS_BY_MODE = { story: STORIES, sing: SONGS };

function describeContent({ mode, contentId }) {
  const content = CATALOGS_BY_MODE[mode]?.find(({ id }) => id === contentId);
  if (!content) {
    return { title: MODE_TITLES[mode], imageKey: `modes/${mode}` };
  }
  const imageKey = mode === 'story' ? getStoryCoverKey(content) : getSongSlideKey(content, 1);
  return { title: content.title, imageKey };
}

function SessionRow({ session, today, is24Hour }) {
  const { localDate, startedAt, actualSec, completed } = session;
  const { title, imageKey } = describeContent(session);
  const detail = `${formatDay(localDate, today)}, ${formatClockTime(getClockTime(startedAt), is24Hour)}`;
  const status = completed ? 'Finished' : 'Unfinished';
  const resultProps = { align: 'right', maxFontSizeMultiplier: maxFontScales.child };
  return (
    <MenuRow
      leading={
        <InlineIllustration
          imageKey={imageKey}
          size={48}
          resizeMode="cover"
          resizeMethod="resize"
          style={styles.thumbnail}
        />
      }
      title={title}
      detail={detail}
      label={`${title}, ${detail}, ${status}, ${formatDuration(actualSec)}`}
      trailing={
        <View aria-hidden>
          <AppText variant="label" {...resultProps}>
            {formatDuration(actualSec)}
          </AppText>
          <AppText
            variant="small"
            color={completed ? colors.mintDark : colors.textSecondary}
            {...resultProps}
          >
            {status}
          </AppText>
        </View>
      }
    />
  );
}

export function RecentSessions({ sessions, today }) {
  const is24Hour = useIs24HourClock();
  const newestSessions = sessions.slice(-ROW_COUNT).reverse();
  return (
    <MenuGroup title="Recent brushes">
      {newestSessions.map((session) => (
        <SessionRow key={session.id} session={session} today={today} is24Hour={is24Hour} />
      ))}
    </MenuGroup>
  );
}

const styles = StyleSheet.create({
  thumbnail: { borderRadius: radii.small },
});
