import { AppText } from '../../../components/shared/AppText';
import { PopIn } from '../../../components/shared/PopIn';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { colors } from '../../../theme';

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
