const valueByKey = new Map();

/** Behaves as SecureStoreModule does, below the library's real JavaScript and its key validation. */
export const nativeSecureStore = {
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6,
  getValueWithKeyAsync: jest.fn(async (key) => valueByKey.get(key) ?? null),
  setValueWithKeyAsync: jest.fn(async (value, key) => void valueByKey.set(key, value)),
  deleteValueWithKeyAsync: jest.fn(async (key) => void valueByKey.delete(key)),
};
