import { useSelector } from 'react-redux';

import { selectActiveChildId } from '../store/slices/familySlice';

/** Empties the child's screens between that child's deletion and the navigation away from them. */
export function ActiveChildGuard({ children }) {
  return useSelector(selectActiveChildId) === null ? null : children;
}
