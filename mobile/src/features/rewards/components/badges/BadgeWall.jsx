import { useState } from 'react';
import { ScrollView } from 'react-native';
import { useSelector } from 'react-redux';

import { BADGES } from '../../../../catalog/rewards';
import { ContentColumn } from '../../../../components/shared/ContentColumn';
import { Grid } from '../../../../components/shared/Grid';
import { findEarnedBadge, getBadgeProgress } from '../../../../domain/badges';
import { useTabBarInset } from '../../../../hooks/useTabBarInset';
import { selectToday } from '../../../../store/slices/clockSlice';
import { spacing } from '../../../../theme';
import { useIsTextLarge } from '../../hooks/useIsTextLarge';
import { CollectionHeading } from '../CollectionHeading';
import { BadgeDetail } from './BadgeDetail';
import { BadgeTile } from './BadgeTile';

const GROUPS = [
  { title: 'Brushes', ruleTypes: ['sessions'] },
  { title: 'Days in a row', ruleTypes: ['streak'] },
  { title: 'Adventures', ruleTypes: ['level', 'modes'] },
];

export function BadgeWall({ record }) {
  const today = useSelector(selectToday);
  const [openedEntry, setOpenedEntry] = useState(null);
  const paddingBottom = useTabBarInset();
  const columnCount = useIsTextLarge() ? 2 : 3;
  const entries = BADGES.map((badge) => ({
    badge,
    earned: findEarnedBadge(record.badges, badge.id),
    progress: getBadgeProgress(badge, record, today),
  }));

  return (
    <>
      <ScrollView contentContainerStyle={{ gap: spacing.sm, paddingBottom }}>
        {GROUPS.map(({ title, ruleTypes }) => {
          const groupEntries = entries.filter(({ badge }) => ruleTypes.includes(badge.rule.type));
          const earnedCount = groupEntries.filter(({ earned }) => earned).length;
          return (
            <ContentColumn key={title}>
              <CollectionHeading
                title={title}
                progress={{ value: earnedCount, target: groupEntries.length }}
              />
              <Grid columnCount={columnCount} gap={spacing.sm}>
                {groupEntries.map((entry) => (
                  <BadgeTile
                    key={entry.badge.id}
                    {...entry}
                    onPress={() => setOpenedEntry(entry)}
                  />
                ))}
              </Grid>
            </ContentColumn>
          );
        })}
      </ScrollView>
      {openedEntry && <BadgeDetail {...openedEntry} onClose={() => setOpenedEntry(null)} />}
    </>
  );
}
