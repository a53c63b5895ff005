/** A phone without screens: the app's real stores and services, on its own storage and a network that can fail. */

const LARGEST_VALUE = 2_000_000;
const STORED_STORES = 5;
const networks = [];

global.fetch = (url, options) => {
  const [, number, path] = /^phone-(\d+)(.*)$/.exec(url);
  return networks[number]({ path, ...options }, () =>
    global.nodeFetch(process.env.TEST_API_URL + path, options),
  );
};

function storageOn(items) {
  const setItem = async (key, value) => {
    if (value.length > LARGEST_VALUE) throw new Error('Row too big to fit into CursorWindow');
    items.set(key, value);
  };
  return {
    setItem,
    getItem: async (key) => items.get(key) ?? null,
    removeItem: async (key) => void items.delete(key),
    getAllKeys: async () => [...items.keys()],
    multiGet: async (keys) => keys.map((key) => [key, items.get(key)]),
  };
}

/** `phone.network(request, deliver)` stands between the app and the server. `phone.app` is the running app's exports. */
export async function newPhone(stored = {}) {
  const phone = {
    storage: new Map(Object.entries(stored).map(([key, value]) => [key, JSON.stringify(value)])),
    network: (request, deliver) => deliver(),
    async restart() {
      const number = networks.push((...call) => phone.network(...call)) - 1;
      const storage = storageOn(phone.storage);
      jest.resetModules();
      jest.doMock('@react-native-async-storage/async-storage', () => storage);
      jest.doMock('expo-constants', () => ({
        expoConfig: { extra: { apiUrl: `phone-${number}` } },
      }));
      jest.doMock('expo-secure-store', () => ({
        getItemAsync: storage.getItem,
        setItemAsync: storage.setItem,
        deleteItemAsync: storage.removeItem,
      }));
      jest.doMock('expo-file-system', () => ({}));
      const files = [
        ...['account', 'queryCache', 'sync'].map((name) => `services/${name}`),
        ...[
          'edit',
          'keptCard',
          'library',
          'notice',
          'persisted',
          'place',
          'search',
          'settings',
        ].map((name) => `stores/${name}Store`),
      ];
      phone.app = Object.assign(
        {},
        ...files.map((file) => jest.requireActual(`../../src/${file}`)),
      );
      await new Promise((resolve) =>
        phone.app.useStorageStatus.subscribe(
          ({ opened }) => opened.length === STORED_STORES && resolve(),
        ),
      );
    },
    async signIn({ credentials }) {
      await phone.app.signIn(credentials);
      await phone.app.sendQueue();
    },
    token: () => phone.storage.get('session'),
    library: () => phone.app.currentLibrary(),
  };
  await phone.restart();
  return phone;
}
