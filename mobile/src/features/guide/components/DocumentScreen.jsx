import { useNavigation } from '@react-navigation/native';

import { GradientHeader } from '../../../components/shared/GradientHeader';
import { Screen } from '../../../components/shared/Screen';
import { StateView } from '../../../components/shared/StateView';
import { TextSections } from './TextSections';

/** A page of bundled text. The optional `summary` holds StateView's props. */
export function DocumentScreen({ title, summary, sections, children }) {
  const navigation = useNavigation();
  return (
    <Screen header={<GradientHeader title={title} onBack={navigation.goBack} />}>
      {summary && <StateView {...summary} />}
      <TextSections sections={sections} />
      {children}
    </Screen>
  );
}
