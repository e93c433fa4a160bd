import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/shared/AppText';
import { InlineIllustration } from '../../../../components/shared/Illustration';
import { Row } from '../../../../components/shared/Row';
import { Touchable } from '../../../../components/shared/Touchable';
import { colors, radii, sizes, spacing } from '../../../../theme';

const MILESTONE_GETTERS = {
  set: ({ set }) => ({ imageKey: 'icons/trophy', kind: 'Set complete', name: set.name }),
  badge: ({ badge }) => ({ imageKey: `badges/${badge.id}`, kind: 'New badge', name: badge.name }),
  goal: ({ goal }) => ({ imageKey: `treats/${goal.treatId}`, kind: 'Jar full', name: goal.title }),
};

/** One button for each completed set, badge and full jar among `steps`. */
export function MilestoneSummary({ steps, onReplay }) {
  const milestoneSteps = steps.filter(({ type }) => type in MILESTONE_GETTERS);
  if (milestoneSteps.length === 0) {
    return null;
  }
  return (
    <Row style={styles.milestones}>
      {milestoneSteps.map((step) => {
        const { imageKey, kind, name } = MILESTONE_GETTERS[step.type](step);
        return (
          <Touchable
            key={imageKey}
            aria-label={`${kind}: ${name}`}
            onPress={() => onReplay(step)}
            style={styles.milestone}
          >
            <InlineIllustration imageKey={imageKey} size={46} />
            <View style={styles.details}>
              <AppText variant="small" color={colors.goldDark}>
                {kind}
              </AppText>
              <AppText variant="labelSmall" numberOfLines={2}>
                {name}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  milestones: { flexWrap: 'wrap', alignItems: 'stretch' },
  milestone: {
    flexGrow: 1,
    flexBasis: '40%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.childTarget,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.goldTint,
  },
  details: { flex: 1 },
});
