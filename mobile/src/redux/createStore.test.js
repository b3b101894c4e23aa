import { createStore } from './createStore';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { selectAppearance, setAppearance } from '../features/accounts/appearanceSlice';

test('restores flushed state in a new store', async () => {
  const { storage } = createFakeServices();
  const previous = createStore(storage);
  await previous.rehydration;
  previous.store.dispatch(setAppearance('dark'));
  await previous.persistor.flush();

  const { store, rehydration } = createStore(storage);
  await rehydration;

  expect(selectAppearance(store.getState())).toBe('dark');
});

test('rejects a flush when the storage write fails', async () => {
  const { storage } = createFakeServices();
  const { store, persistor, rehydration } = createStore(storage);
  await rehydration;
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('Disk is full'));

  store.dispatch(setAppearance('dark'));

  await expect(persistor.flush()).rejects.toThrow('Disk is full');
});
