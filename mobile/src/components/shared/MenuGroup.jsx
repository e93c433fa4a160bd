import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { spacing } from '../../theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Row } from './Row';

/** A card of MenuRows in the parent area, under an optional `title`. */
export function MenuGroup({ title, titleLeading, children }) {
  return (
    <View style={styles.group}>
      {title && (
        <Row style={styles.heading}>
          {titleLeading}
          <AppText variant="label" role="heading" style={styles.title}>
            {title}
          </AppText>
        </Row>
      )}
      <Card variant="parent" style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  title: { flex: 1 },
  heading: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
  card: { paddingVertical: spacing.xs },
});
