import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import { readDraft, saveDraft } from './drafts';
import { endSession, restoreSession, startSession, useSession } from './session';
import { sessionFor } from '../test/sessions';

function relaunch() {
  useSession.setState({ token: null, user: null });
  return restoreSession();
}

afterEach(endSession);

test('keeps the token in the keychain only, and finds it after a relaunch', async () => {
  const session = sessionFor('ana');
  await startSession(session);
  await relaunch();

  expect(useSession.getState()).toMatchObject(session);
  expect(await SecureStore.getItemAsync('token')).toBe(session.token);
  const plainStorage = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(plainStorage)).not.toContain(session.token);
});

test('signing out erases the token', async () => {
  await startSession(sessionFor('ana'));
  await endSession();
  expect(await SecureStore.getItemAsync('token')).toBeNull();
});

test('an expired token is dropped at launch', async () => {
  await startSession(sessionFor('ana', { secondsLeft: -1 }));
  await relaunch();
  expect(useSession.getState().user).toBeNull();
  expect(await SecureStore.getItemAsync('token')).toBeNull();
});

test('a draft is shown only to the account that wrote it', async () => {
  await startSession(sessionFor('ana'));
  await saveDraft('activity', { title: 'Kayaks' });
  await startSession(sessionFor('ben'));
  expect(readDraft('activity')).toBeUndefined();
  await startSession(sessionFor('ana'));
  expect(readDraft('activity')).toEqual({ title: 'Kayaks' });
});
