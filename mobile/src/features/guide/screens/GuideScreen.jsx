import { useState } from 'react';

import { ChoiceTile } from '../../../components/shared/ChoiceTile';
import { GradientHeader } from '../../../components/shared/GradientHeader';
import { Grid } from '../../../components/shared/Grid';
import { IllustratedText } from '../../../components/shared/IllustratedText';
import { MenuGroup } from '../../../components/shared/MenuGroup';
import { Screen } from '../../../components/shared/Screen';
import { spacing } from '../../../theme';
import { TextSections } from '../components/TextSections';
import { AGE_BANDS, GENERAL_TIPS, GUIDE_NOTES } from '../guideContent';

// The computed age runs up to a year ahead, and the younger band's advice is the safer one.
function findAgeBand(computedAge = 0) {
  return AGE_BANDS.find(({ lastAge }) => computedAge - 1 <= lastAge);
}

function TipGroup({ title, tips }) {
  return (
    <MenuGroup title={title}>
      {tips.map((tip) => (
        <IllustratedText key={tip.title} {...tip} />
      ))}
    </MenuGroup>
  );
}

/** The optional `route.params.age` selects the first age band shown. */
export function GuideScreen({ navigation, route }) {
  const [selectedBand, setSelectedBand] = useState(findAgeBand(route.params?.age));
  return (
    <Screen
      header={
        <GradientHeader
          title="Brushing guide"
          subtitle="What to do at each age"
          onBack={navigation.goBack}
        />
      }
    >
      <Grid columnCount={AGE_BANDS.length} gap={spacing.sm} role="radiogroup" aria-label="Age">
        {AGE_BANDS.map((band) => (
          <ChoiceTile
            key={band.label}
            label={band.label}
            isSelected={band === selectedBand}
            onPress={() => setSelectedBand(band)}
          />
        ))}
      </Grid>
      <TipGroup tips={selectedBand.tips} />
      <TipGroup title="At every age" tips={GENERAL_TIPS} />
      <TextSections sections={GUIDE_NOTES} />
    </Screen>
  );
}
