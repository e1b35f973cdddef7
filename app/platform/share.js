import { Share } from 'react-native';

import { serverUrl } from './serverUrl';

export async function shareLink({ title, path }) {
  await Share.share({ title, message: `${title}\n${serverUrl}${path}` });
  return 'shared';
}
