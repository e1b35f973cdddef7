import { request } from './client';
import { photoPart } from '../platform/photoPart';
import { serverUrl } from '../platform/serverUrl';

export async function uploadPhoto(uri) {
  const data = new FormData();
  data.append('file', await photoPart(uri));
  const headers = { 'Content-Type': 'multipart/form-data' };
  return (await request('POST', '/uploads', { data, headers, timeout: 120_000 })).url;
}

export function photoSource(url, { thumb = false } = {}) {
  if (!url) return null;
  return { uri: url.startsWith('/') ? `${serverUrl}${url}${thumb ? '?size=thumb' : ''}` : url };
}
