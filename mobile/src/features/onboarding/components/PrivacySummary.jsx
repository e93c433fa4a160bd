import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/shared/AppText';
import { Card } from '../../../components/shared/Card';
import { InlineIllustration } from '../../../components/shared/Illustration';
import { Row } from '../../../components/shared/Row';
import { FREE_SESSION_COUNT } from '../../../domain/trial';
import { colors, spacing } from '../../../theme';

const STATEMENTS = [
  {
    imageKey: 'icons/heart',
    title: 'No ads, tracking or account.',
    detail: 'Everything stays on this device.',
  },
  {
    imageKey: 'icons/lock',
    title: 'The camera is only a mirror.',
    detail: 'It records and saves nothing.',
  },
  {
    imageKey: 'icons/star',
    title: `Brush ${FREE_SESSION_COUNT} times for free.`,
    detail: 'Then pay once, or yearly.',
  },
];

export function PrivacySummary() {
  return (
    <Card style={styles.card}>
      {STATEMENTS.map(({ imageKey, title, detail }) => (
        <Row key={title} gap={spacing.ms}>
          <InlineIllustration imageKey={imageKey} size={36} />
          <AppText variant="small" color={colors.textSecondary} style={styles.text}>
            <AppText variant="smallBold">{title}</AppText>
            {`\n${detail}`}
          </AppText>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.ms },
  text: { flex: 1 },
});
