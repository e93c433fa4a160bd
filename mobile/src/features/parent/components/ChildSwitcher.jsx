import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '../../../components/shared/AppText';
import { AvatarPortrait } from '../../../components/shared/AvatarPortrait';
import { Touchable } from '../../../components/shared/Touchable';
import { colors, radii, sizes, spacing } from '../../../theme';

/** The width of one child's tab without a name, including the gap after it. */
export const CHILD_TAB_WIDTH = sizes.parentTarget + spacing.xs;

/** `nameDisplay` is 'all', 'selected' or 'none'. */
export function ChildSwitcher({ records, selectedChildId, nameDisplay, maxNameWidth, onSelect }) {
  return (
    <ScrollView
      horizontal
      role="tablist"
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      style={styles.switcher}
      contentContainerStyle={styles.tabs}
    >
      {records.map(({ child }) => {
        const isSelected = child.id === selectedChildId;
        return (
          <Touchable
            key={child.id}
            role="tab"
            aria-label={child.name}
            aria-selected={isSelected}
            onPress={() => onSelect(child.id)}
            style={[
              styles.tab,
              isSelected && (nameDisplay === 'none' ? styles.ringedTab : styles.selectedTab),
            ]}
          >
            <AvatarPortrait avatarId={child.avatarId} size={sizes.parentTarget - 2 * spacing.xs} />
            {(nameDisplay === 'all' || (nameDisplay === 'selected' && isSelected)) && (
              <AppText
                variant="labelSmall"
                color={isSelected ? colors.text : colors.textOnDark}
                numberOfLines={1}
                style={[styles.name, { maxWidth: maxNameWidth }]}
              >
                {child.name}
              </AppText>
            )}
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  switcher: { flexGrow: 0 },
  tabs: { gap: spacing.xs },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.glassDark,
  },
  selectedTab: { backgroundColor: colors.card },
  ringedTab: { backgroundColor: colors.mintLight },
  name: { paddingLeft: spacing.xs, paddingRight: 6 },
});
