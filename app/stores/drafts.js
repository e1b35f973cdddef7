import AsyncStorage from '@react-native-async-storage/async-storage';

import { useSession } from './session';

// A new format takes a new version, so that an old draft never reaches a form it does not fit.
const PREFIX = 'draft.v1.';

const drafts = new Map();
const storageKey = (key) => `${PREFIX}${useSession.getState().user?.id ?? 'guest'}.${key}`;

export async function restoreDrafts() {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX));
  for (const [key, json] of await AsyncStorage.multiGet(keys)) drafts.set(key, JSON.parse(json));
}

export const readDraft = (key) => drafts.get(storageKey(key));

export function saveDraft(key, values) {
  drafts.set(storageKey(key), values);
  return AsyncStorage.setItem(storageKey(key), JSON.stringify(values));
}

export function clearDraft(key) {
  drafts.delete(storageKey(key));
  return AsyncStorage.removeItem(storageKey(key));
}
