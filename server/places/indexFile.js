// The built index is one file: a JSON header, then typed arrays that are used where they lie.
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';

export const INDEX_PATH = fileURLToPath(new URL('../../build/places/index.bin', import.meta.url));

const ARRAY_TYPES = { Uint8Array, Uint16Array, Uint32Array, Float32Array };
const ALIGNMENT = 8;
const padding = (length) => (ALIGNMENT - (length % ALIGNMENT)) % ALIGNMENT;

export async function writeIndex(meta, arrays) {
  const layout = Object.entries(arrays).map(([name, a]) => [name, a.constructor.name, a.length]);
  const header = Buffer.from(`${JSON.stringify({ meta, layout })}\n`);
  const chunks = [header, ...Object.values(arrays)].flatMap((array) => [
    new Uint8Array(array.buffer, array.byteOffset, array.byteLength),
    new Uint8Array(padding(array.byteLength)),
  ]);
  const draft = `${INDEX_PATH}.${process.pid}`;
  await mkdir(dirname(INDEX_PATH), { recursive: true });
  await writeFile(draft, chunks);
  await rename(draft, INDEX_PATH);
}

export async function readIndex() {
  const file = await readFile(INDEX_PATH).catch((cause) => {
    throw new Error(`Cannot read the place index at ${INDEX_PATH}. Run "npm run build".`, {
      cause,
    });
  });
  let offset = file.indexOf('\n') + 1;
  const { meta, layout } = JSON.parse(file.toString('utf8', 0, offset));
  const index = { ...meta };
  for (const [name, type, length] of layout) {
    offset += padding(offset);
    index[name] = new ARRAY_TYPES[type](file.buffer, file.byteOffset + offset, length);
    offset += index[name].byteLength;
  }
  return index;
}
