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
const OWN_ROW_NAME_WIDTH = 96;

/** The switcher sits beside the title when it fits there, and on its own row otherwise. */
export function DashboardHeader({ records, selectedChild, today, onSelectChild, onBack }) {
  const fontScale = Math.min(useWindowDimensions().fontScale, maxFontScales.child);
  const { contentWidth } = useLayoutSize();
  const nameWidth =
    contentWidth -
    TITLE_ROW_FIXED_WIDTH -
    TITLE_WIDTH * fontScale -
    records.length * CHILD_TAB_WIDTH;
  const isInline = nameWidth >= MIN_NAME_WIDTH;
  const switcher = selectedChild && (
    <ChildSwitcher
      records={records}
      selectedChildId={selectedChild.id}
      showsAllNames={!isInline}
      maxNameWidth={isInline ? nameWidth : OWN_ROW_NAME_WIDTH * fontScale}
      onSelect={onSelectChild}
    />
  );
  return (
    <MaxFontScaleContext value={maxFontScales.child}>
      <GradientHeader title="Parents" onBack={onBack} trailing={isInline && switcher}>
        {!isInline && switcher}
        {selectedChild && <SummaryTiles child={selectedChild} today={today} />}
      </GradientHeader>
    </MaxFontScaleContext>
  );
}
