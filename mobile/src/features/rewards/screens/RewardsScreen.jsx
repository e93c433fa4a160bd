import { useState } from 'react';
import { useSelector } from 'react-redux';

import { StarCounter } from '../../../components/shared/CounterPill';
import { GradientHeader } from '../../../components/shared/GradientHeader';
import { ScreenSurface } from '../../../components/shared/Screen';
import { useSpokenPrompt } from '../../../hooks/useSpokenPrompt';
import { selectActiveRecord } from '../../../store/slices/familySlice';
import { BadgeWall } from '../components/badges/BadgeWall';
import { DressUp } from '../components/dressUp/DressUp';
import { SectionTabs } from '../components/SectionTabs';
import { StickerAlbum } from '../components/stickers/StickerAlbum';
import { useLayoutSize } from '../../../hooks/useLayoutSize';

const SECTIONS = [
  { id: 'stickers', label: 'Stickers', imageKey: 'stickers/toadstool', Content: StickerAlbum },
  { id: 'badges', label: 'Badges', imageKey: 'badges/sessions-100', Content: BadgeWall },
  { id: 'dress-up', label: 'Dress up', imageKey: 'cosmetics/party-hat-icon', Content: DressUp },
];

export function RewardsScreen() {
  const record = useSelector(selectActiveRecord);
  const [section, setSection] = useState(SECTIONS[0]);
  // A short screen omits the title row, which would leave Dress up one row of options.
  const title = useLayoutSize().isCompact ? null : 'Rewards';
  const isEmptyAlbum = section.id === 'stickers' && record.stickers.length === 0;
  useSpokenPrompt(isEmptyAlbum ? 'reward-album-empty' : `reward-tab-${section.id}`);
  return (
    <ScreenSurface>
      <GradientHeader title={title} trailing={<StarCounter starCount={record.child.stars} />}>
        <SectionTabs sections={SECTIONS} selectedSection={section} onSelect={setSection} />
      </GradientHeader>
      <section.Content record={record} />
    </ScreenSurface>
  );
}
