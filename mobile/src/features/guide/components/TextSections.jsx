import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/shared/AppText';
import { Card } from '../../../components/shared/Card';
import { IconTile } from '../../../components/shared/IconTile';
import { Row } from '../../../components/shared/Row';
import { spacing } from '../../../theme';

/** One card for each `{ icon, tone, title, paragraphs }` of `sections`. */
export function TextSections({ sections }) {
  return sections.map(({ icon, tone, title, paragraphs }) => (
    <Card key={title} variant="parent" style={styles.card}>
      <Row gap={spacing.ms}>
        <IconTile icon={icon} tone={tone} />
        <AppText variant="label" role="heading" style={styles.title}>
          {title}
        </AppText>
      </Row>
      {paragraphs.map((paragraph) => (
        <AppText key={paragraph}>{paragraph}</AppText>
      ))}
    </Card>
  ));
}

const styles = StyleSheet.create({
  card: { gap: spacing.ms },
  title: { flex: 1 },
});
