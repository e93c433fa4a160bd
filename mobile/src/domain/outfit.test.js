import * as fc from 'fast-check';

import { buildRecord } from '../../test/factories';
import { getCosmetic, getUnlockable, UNLOCKABLES } from '../catalog/unlockables';
import { clearSlot, equipItem } from './outfit';

const RECORD = buildRecord({
  child: { level: 2, stars: 4, equippedCosmeticIds: ['party-hat', 'bow-tie'] },
});

test.each([
  ['flower-crown', { equippedCosmeticIds: ['bow-tie', 'flower-crown'] }],
  ['duck', { avatarId: 'duck' }],
  ['seaside', { backgroundId: 'seaside' }],
])('equipping %s changes only %j', (itemId, expectedFields) => {
  expect(equipItem(RECORD, getUnlockable(itemId)).child).toEqual({
    ...RECORD.child,
    ...expectedFields,
  });
});

test.each([
  ['a locked', 'pirate-hat'],
  ['an equipped', 'party-hat'],
])('equipping %s item returns the same record', (_, itemId) => {
  expect(equipItem(RECORD, getUnlockable(itemId))).toBe(RECORD);
});

test('clearing a slot keeps the other slots', () => {
  expect(clearSlot(RECORD, 'hat').child.equippedCosmeticIds).toEqual(['bow-tie']);
});

test('clearing an empty slot returns the same record', () => {
  expect(clearSlot(RECORD, 'glasses')).toBe(RECORD);
});

test('a slot never holds two cosmetics', () => {
  fc.assert(
    fc.property(fc.shuffledSubarray(UNLOCKABLES), (items) => {
      const { child } = items.reduce(equipItem, buildRecord({ child: { level: 5 } }));
      const slots = child.equippedCosmeticIds.map((id) => getCosmetic(id).slot);
      expect(slots).toEqual([...new Set(slots)]);
    }),
    { seed: 1 },
  );
});
