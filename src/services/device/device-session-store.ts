import * as SecureStore from 'expo-secure-store';

import { sessionSchema } from '@/models/backup/session';

import type { SessionStore } from '../backup/session-store';

const SESSION_KEY = 'ebbline.session';

/** The item is readable while the phone is locked, and is not restored onto another phone. */
const OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const deviceSessionStore: SessionStore = {
  async loadSession() {
    const text = await SecureStore.getItemAsync(SESSION_KEY, OPTIONS);
    return text === null ? null : sessionSchema.parse(JSON.parse(text));
  },
  saveSession: (session) => SecureStore.setItemAsync(SESSION_KEY, JSON.stringify(session), OPTIONS),
  async clearSession() {
    await SecureStore.deleteItemAsync(SESSION_KEY, OPTIONS);
    // On iOS, `deleteItemAsync` resolves even if the keychain returns an error.
    if ((await SecureStore.getItemAsync(SESSION_KEY, OPTIONS)) !== null) {
      throw new Error(`Key "${SESSION_KEY}" still has a value after deletion.`);
    }
  },
};
