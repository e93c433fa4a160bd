import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';

import { childSelected } from '../store/slices/familySlice';

/** Returns `openHome(childId)`, which closes every other screen and so locks the parent gate. */
export function useOpenHome() {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  return function openHome(childId) {
    dispatch(childSelected(childId));
    navigation.reset({ index: 1, routes: [{ name: 'ProfilePicker' }, { name: 'ChildTabs' }] });
  };
}
