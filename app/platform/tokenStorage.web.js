const KEY = 'token';

export const readToken = async () => window.localStorage.getItem(KEY);
export const writeToken = async (token) => window.localStorage.setItem(KEY, token);
export const eraseToken = async () => window.localStorage.removeItem(KEY);
