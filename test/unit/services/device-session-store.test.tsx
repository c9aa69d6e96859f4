import { getItemAsync } from 'expo-secure-store';

import { deviceSessionStore } from '@/services/device/device-session-store';

jest.mock('expo-secure-store', () => ({ deleteItemAsync: jest.fn(), getItemAsync: jest.fn() }));

test('clearSession resolves if the keychain item is deleted', async () => {
  jest.mocked(getItemAsync).mockResolvedValue(null);
  await expect(deviceSessionStore.clearSession()).resolves.toBeUndefined();
});

test('clearSession rejects if the keychain item remains', async () => {
  jest.mocked(getItemAsync).mockResolvedValue('{"email":"user@example.com","token":"token"}');
  await expect(deviceSessionStore.clearSession()).rejects.toThrow('still has a value');
});
