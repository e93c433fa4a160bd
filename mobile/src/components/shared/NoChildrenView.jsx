import { useNavigation } from '@react-navigation/native';

import { Button } from './Button';
import { StateView } from './StateView';

/** The parent area's state for a family without a profile. */
export function NoChildrenView() {
  const navigation = useNavigation();
  return (
    <StateView
      imageKey="spots/no-children"
      title="No children yet"
      message="Each child gets their own buddy, rewards, reminders and progress chart."
    >
      <Button label="Add a child" icon="plus" onPress={() => navigation.navigate('ChildEditor')} />
    </StateView>
  );
}
