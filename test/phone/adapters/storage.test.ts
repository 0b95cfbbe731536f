import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { range } from 'es-toolkit';
import { withAnyNumberOfKeys } from '../../../app/src/device/phone/storage';
import { readUnder, removeUnder } from '../../../app/src/repositories/records';

test('2,500 keys are read and cleared on an Android whose SQLite binds 999', async () => {
  const native = createAsyncStorage('older-android');
  for (const name of ['getMany', 'removeMany']) {
    const run = native[name].bind(native);
    native[name] = keys =>
      keys.length > 999 ? Promise.reject(new Error('too many SQL variables')) : run(keys);
  }
  const storage = withAnyNumberOfKeys(native);
  const entries = Object.fromEntries(range(2_500).map(index => [`ana/${index}`, `${index}`]));
  await storage.setMany({ ...entries, device: 'kept' });

  expect(await readUnder(storage, 'ana/')).toEqual(entries);
  await removeUnder(storage, ['ana/']);
  expect(await storage.getAllKeys()).toEqual(['device']);
});
