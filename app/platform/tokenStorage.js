import * as SecureStore from 'expo-secure-store';

const KEY = 'token';

export const readToken = () => SecureStore.getItemAsync(KEY);
export const writeToken = (token) => SecureStore.setItemAsync(KEY, token);
export const eraseToken = () => SecureStore.deleteItemAsync(KEY);
