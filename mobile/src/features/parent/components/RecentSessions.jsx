import { StyleSheet, View } from 'react-native';

import { MODE_TITLES } from '../../../catalog/modes';
import { getSongSlideKey, SONGS } from '../../../catalog/songs';
import { getStoryCoverKey, STORIES } from '../../../catalog/stories';
import { AppText } from '../../../components/shared/AppText';
import { InlineIllustration } from '../../../components/shared/Illustration';
import { MenuGroup } from '../../../components/shared/MenuGroup';
import { MenuRow } from '../../../components/shared/MenuRow';
import { formatDuration } from '../../../domain/duration';
import { colors, maxFontScales, radii } from '../../../theme';
import { formatDay } from '../sessionDisplay';

const ROW_COUNT = 5;
const CATALOGS_BY_MODE = { story: STORIES, sing: SONGS };

function describeContent({ mode, contentId }) {
  const content = CATALOGS_BY_MODE[mode]?.find(({ id }) => id === contentId);
  if (!content) {
    return { title: MODE_TITLES[mode], imageKey: `modes/${mode}` };
  }
  const imageKey = mode === 'story' ? getStoryCoverKey(content) : getSongSlideKey(content, 1);
  return { title: content.title, imageKey };
}

function SessionRow({ session, today }) {
  const { localDate, slot, actualSec, completed } = session;
  const { title, imageKey } = describeContent(session);
  // A clock time would be formatted in the current time zone, which is wrong after travel.
  const detail = `${formatDay(localDate, today)}, ${slot}`;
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
  const newestSessions = sessions.slice(-ROW_COUNT).reverse();
  return (
    <MenuGroup title="Recent brushes">
      {newestSessions.map((session) => (
        <SessionRow key={session.id} session={session} today={today} />
      ))}
    </MenuGroup>
  );
}

const styles = StyleSheet.create({
  thumbnail: { borderRadius: radii.small },
});
