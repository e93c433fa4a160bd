import { createAction } from '@reduxjs/toolkit';

/** Payload: `{ records, unreadableChildIds, settings, entitlement }`. */
export const storageLoaded = createAction('storage/loaded');

/** Payload: `{ scope: 'all' }` or `{ scope: 'child', childId }`. */
export const deletionCommitted = createAction('storage/deletionCommitted');
