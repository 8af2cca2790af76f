import { createKeychainTokenStorage } from './keychainTokenStorage';

const mockKeychain = new Map();

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  STORAGE_TYPE: {},
  getGenericPassword: async ({ service }) => mockKeychain.get(service) ?? false,
  setGenericPassword: async (username, password, { service }) =>
    mockKeychain.set(service, { username, password }),
  resetGenericPassword: async ({ service }) => mockKeychain.delete(service),
}));

/** Returns the storage of a new install. */
function createAppStorage() {
  const items = new Map();
  return {
    items,
    getItem: async key => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async key => void items.delete(key),
  };
}

beforeEach(() => mockKeychain.clear());

it('returns the token after a restart', async () => {
  const appStorage = createAppStorage();
  await createKeychainTokenStorage(appStorage).setToken('secret');

  expect(await createKeychainTokenStorage(appStorage).getToken()).toBe('secret');
});

it('ignores the token of an earlier install', async () => {
  await createKeychainTokenStorage(createAppStorage()).setToken('secret');

  expect(await createKeychainTokenStorage(createAppStorage()).getToken()).toBeNull();
});

it('keeps the token out of the unencrypted storage', async () => {
  const appStorage = createAppStorage();

  await createKeychainTokenStorage(appStorage).setToken('secret');

  expect([...appStorage.items]).toEqual([['hasToken', 'true']]);
});

it('removes the token from the keychain', async () => {
  const tokenStorage = createKeychainTokenStorage(createAppStorage());
  await tokenStorage.setToken('secret');

  await tokenStorage.deleteToken();

  expect(mockKeychain.size).toBe(0);
});
