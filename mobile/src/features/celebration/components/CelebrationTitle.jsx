import { AppText } from '../../../components/shared/AppText';
import { PopIn } from '../../../components/shared/PopIn';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { colors } from '../../../theme';

const PRAISE_BY_STAR_COUNT = { 0: 'Good start', 1: 'Good try', 3: 'Sparkling' };

export function getPraise(starCount, name) {
  return `${PRAISE_BY_STAR_COUNT[starCount]}, ${name}!`;
}

/** Each new `text` pops in. */
export function CelebrationTitle({ text }) {
  const { isCompact } = useLayoutSize();
  return (
    <PopIn key={text}>
      <AppText
        variant={isCompact ? 'title' : 'display'}
        role="heading"
        color={colors.textOnDark}
        align="center"
      >
        {text}
      </AppText>
    </PopIn>
  );
}
