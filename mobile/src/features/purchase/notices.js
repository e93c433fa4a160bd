import { STORE_DETAILS } from './storeDetails';

export const NOTICES_BY_OUTCOME = {
  offline: {
    imageKey: 'spots/offline',
    title: 'You’re offline',
    message: 'Connect to the internet to buy or restore. After that, Brushwood works anywhere.',
    canRetry: true,
  },
  timeout: {
    imageKey: 'spots/waiting',
    title: 'The store is slow',
    message:
      'It hasn’t answered yet. If you’ve already paid, Brushwood unlocks as soon as it does.',
    canRetry: true,
  },
  unavailable: {
    imageKey: 'spots/offline',
    title: 'Can’t reach the store',
    message: `Check your connection and that you’re signed in to your ${STORE_DETAILS.accountName}.`,
    canRetry: true,
  },
  refused: {
    imageKey: 'spots/save-failed',
    title: 'That didn’t go through',
    message: `The store declined the purchase. Check the payment method and purchase limits on your ${STORE_DETAILS.accountName}.`,
    canRetry: true,
  },
  pending: {
    imageKey: 'spots/waiting',
    title: 'Waiting for approval',
    message:
      'Brushwood unlocks by itself once your family organizer or bank approves. You can leave this screen.',
  },
  nothingToRestore: {
    imageKey: 'spots/recovery',
    title: 'Nothing to restore',
    message: `This ${STORE_DETAILS.accountName} has no active Brushwood purchase. If you used another account, sign in to that one and restore again.`,
  },
};
