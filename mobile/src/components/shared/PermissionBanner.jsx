import { Linking } from 'react-native';

import { WarningBanner } from './WarningBanner';

/** Offers the system's prompt while `canAskAgain`, and the system settings after that. */
export function PermissionBanner({ canAskAgain, requestLabel, onRequest, ...bannerProps }) {
  return (
    <WarningBanner
      actionLabel={canAskAgain ? requestLabel : 'Open device settings'}
      onAction={canAskAgain ? onRequest : () => Linking.openSettings()}
      {...bannerProps}
    />
  );
}
