import { createTestServices } from '../../../test/createTestServices';
import { buildRecord, PROFILE } from '../../../test/factories';
import { loadStore } from '../../../test/loadStore';
import { selectChildRecords } from '../slices/familySlice';
import { addChild, editChild } from './childRecords';

function listNames(store) {
  return selectChildRecords(store.getState()).map(({ child }) => child.name);
}

test('two children can share a name', async () => {
  const store = await loadStore(createTestServices());
  await store.dispatch(addChild('second-maya', PROFILE));
  expect(listNames(store)).toEqual(['Maya', 'Maya']);
});

test('a child older than 12 stays editable', async () => {
  const records = [buildRecord({ child: { birthYear: 2012 } })];
  const store = await loadStore(createTestServices({ records }));
  await store.dispatch(editChild('maya', { ...PROFILE, birthYear: 2012, name: 'Mimi' }));
  expect(listNames(store)).toEqual(['Mimi']);
});
