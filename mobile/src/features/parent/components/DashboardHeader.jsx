import { useWindowDimensions } from 'react-native';

import { MaxFontScaleContext } from '../../../components/shared/AppText';
import { GradientHeader } from '../../../components/shared/GradientHeader';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { maxFontScales, sizes, spacing } from '../../../theme';
import { CHILD_TAB_WIDTH, ChildSwitcher } from './ChildSwitcher';
import { SummaryTiles } from './SummaryTiles';

const TITLE_WIDTH = 104;
const TITLE_ROW_FIXED_WIDTH = sizes.childTarget + 2 * (spacing.md + spacing.ms);
const MIN_NAME_WIDTH = 68;
const OWN_ROW_TAB_COUNT = 3;

/** `remainingWidth` is what remains of the title row after the title and every portrait. */
function getNameDisplay(remainingWidth) {
  if (remainingWidth < 0) {
    return 'all';
  }
  return remainingWidth >= MIN_NAME_WIDTH ? 'selected' : 'none';
}

/** The switcher sits beside the title when it fits there, and on its own row otherwise. */
export function DashboardHeader({ records, selectedChild, today, onSelectChild, onBack }) {
  const fontScale = Math.min(useWindowDimensions().fontScale, maxFontScales.child);
  const { contentWidth, scale } = useLayoutSize();
  const remainingWidth =
    contentWidth / scale -
    TITLE_ROW_FIXED_WIDTH -
    TITLE_WIDTH * fontScale -
    records.length * CHILD_TAB_WIDTH;
  const ownRowNameWidth = (contentWidth - 2 * spacing.md) / OWN_ROW_TAB_COUNT - CHILD_TAB_WIDTH;
  const isInline = remainingWidth >= 0;
  const nameDisplay = getNameDisplay(remainingWidth);
  const switcher = selectedChild && (
    <ChildSwitcher
      records={records}
      selectedChildId={selectedChild.id}
      nameDisplay={nameDisplay}
      maxNameWidth={isInline ? remainingWidth : ownRowNameWidth * fontScale}
      onSelect={onSelectChild}
    />
  );
  return (
    <MaxFontScaleContext value={maxFontScales.child}>
      <GradientHeader
        title="Parents"
        subtitle={nameDisplay === 'none' && selectedChild?.name}
        onBack={onBack}
        trailing={isInline && switcher}
      >
        {!isInline && switcher}
        {selectedChild && <SummaryTiles child={selectedChild} today={today} />}
      </GradientHeader>
    </MaxFontScaleContext>
  );
}
