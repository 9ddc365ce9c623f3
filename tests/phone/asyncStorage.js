// AsyncStorage, failing as the platform under test does.
import { Platform } from 'react-native';
import { createMemoryStore } from '../support/memoryStore';

export const phone = { storage: null };

export function installFresh(entries) {
  phone.storage = createMemoryStore(entries, Platform.OS);
}

export default Object.fromEntries(
  ['getItem', 'getAllKeys', 'setItem', 'multiSet', 'multiRemove'].map((call) => [
    call,
    jest.fn((...args) => phone.storage[call](...args)),
  ]),
);
