import { StyleSheet, View } from 'react-native';

import { SONGS } from '../../../catalog/songs';
import { STORIES } from '../../../catalog/stories';
import { AppText } from '../../../components/shared/AppText';
import { Illustration } from '../../../components/shared/Illustration';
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

function getSessionTitle({ mode, contentId }) {
  return CATALOGS_BY_MODE[mode]?.find(({ id }) => id === contentId)?.title ?? MODE_TITLES[mode];
}

function SessionRow({ session, today, is24Hour }) {
  const { mode, localDate, startedAt, actualSec, completed } = session;
  const title = getSessionTitle(session);
  const detail = `${formatDay(localDate, today)}, ${formatClockTime(getClockTime(startedAt), is24Hour)}`;
  const status = completed ? 'Finished' : 'Unfinished';
  const resultProps = { align: 'right', maxFontSizeMultiplier: maxFontScales.child };
  return (
    <MenuRow
      leading={
        <Illustration
          imageKey={`modes/${mode}`}
          size={44}
          resizeMode="cover"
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
    <MenuGroup title="Recent sessions">
      {newestSessions.map((session) => (
        <SessionRow key={session.id} session={session} today={today} is24Hour={is24Hour} />
      ))}
    </MenuGroup>
  );
}

const styles = StyleSheet.create({
  thumbnail: { borderRadius: radii.small },
});
