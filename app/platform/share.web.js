import { serverUrl } from './serverUrl';

export async function shareLink({ path }) {
  await navigator.clipboard.writeText(`${serverUrl}${path}`);
  return 'copied';
}
