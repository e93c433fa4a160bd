import { Platform } from 'react-native';

export const STORE_DETAILS = Platform.select({
  ios: {
    accountName: 'Apple Account',
    subscriptionsUrl: 'https://apps.apple.com/account/subscriptions',
  },
  default: {
    accountName: 'Google Play account',
    subscriptionsUrl: 'https://play.google.com/store/account/subscriptions',
  },
});
