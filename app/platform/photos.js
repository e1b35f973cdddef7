import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { LIMITS } from '../../core/limits';

/** The local uri of a chosen photo, scaled down for upload; null when none is chosen. */
export async function pickPhoto() {
  const { canceled, assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
  if (canceled) return null;
  const [{ uri, width, height }] = assets;
  const editor = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > LIMITS.photoEdge) {
    editor.resize({ [width > height ? 'width' : 'height']: LIMITS.photoEdge });
  }
  const image = await editor.renderAsync();
  return (await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 })).uri;
}
