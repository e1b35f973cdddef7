import { API_PREFIX } from '../http/routes.js';

/** Calls the API in process. Each method takes a path and a body, and gives `{ status, body }`. */
export function injectClient(app, token) {
  const headers = token ? { authorization: `Bearer ${token}` } : {};
  const call = (method) => async (path, payload) => {
    const url = path.startsWith(API_PREFIX) ? path : API_PREFIX + path;
    const response = await app.inject({ method, url, headers, payload });
    const isJson = response.headers['content-type']?.includes('json');
    const body = isJson ? response.json() : response.rawPayload;
    return { status: response.statusCode, headers: response.headers, body };
  };
  return Object.fromEntries(['get', 'post', 'put', 'patch', 'delete'].map((m) => [m, call(m)]));
}
