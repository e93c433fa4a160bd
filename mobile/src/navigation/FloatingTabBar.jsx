import { StyleSheet } from 'react-native';

import { AppText } from '../components/shared/AppText';
import { ContentColumn } from '../components/shared/ContentColumn';
import { InlineIllustration } from '../components/shared/Illustration';
import { Row } from '../components/shared/Row';
import { Touchable } from '../components/shared/Touchable';
import { useBottomInset } from '../hooks/useBottomInset';
import { useTabBarInset } from '../hooks/useTabBarInset';
import { useServices } from '../services/ServicesContext';
import { colors, gradients, radii, shadows, sizes, spacing } from '../theme';
import { useLayoutSize } from '../hooks/useLayoutSize';
import { LinearGradient } from 'expo-linear-gradient';

const TAB_IMAGE_KEYS = { Brush: 'icons/toothbrush', Rewards: 'icons/trophy', Buddy: 'icons/heart' };

export function FloatingTabBar({ state, navigation }) {
  const { audio } = useServices();
  const bottom = useBottomInset();
  const fadeHeight = useTabBarInset();
  const height = sizes.tabBar * useLayoutSize().scale;

  function openTab(name) {
    audio.playEffect('select');
    navigation.navigate(name);
  }

  return (
    <>
      <LinearGradient
        colors={gradients.backgroundFade}
        style={[styles.fade, { height: fadeHeight }]}
      />
      <ContentColumn style={[styles.position, { bottom }]}>
        <Row role="tablist" gap={spacing.xs} style={[styles.bar, { height }]}>
          {state.routes.map(({ key, name }, index) => {
            const isSelected = index === state.index;
            return (
              <Touchable
                key={key}
                role="tab"
                aria-label={name}
                aria-selected={isSelected}
                onPress={() => openTab(name)}
                style={[styles.tab, isSelected && styles.selectedTab]}
              >
                <InlineIllustration imageKey={TAB_IMAGE_KEYS[name]} size={32} />
                <AppText
                  variant="labelSmall"
                  color={isSelected ? colors.primary : colors.textSecondary}
                >
                  {name}
                </AppText>
              </Touchable>
            );
          })}
        </Row>
      </ContentColumn>
    </>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', bottom: 0, width: '100%', pointerEvents: 'none' },
  position: { position: 'absolute' },
  bar: {
    padding: 6,
    borderRadius: radii.sheet,
    backgroundColor: colors.card,
    ...shadows.floating,
  },
  tab: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sheet - 6,
  },
  selectedTab: { backgroundColor: colors.primaryTint },
});
