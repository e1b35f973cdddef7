import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import sharp from 'sharp';

import { LIMITS } from '../../../core/limits.js';
import { startTestServer } from '../../testing/server.js';

let server;
let ana;
before(async () => {
  server = await startTestServer();
  ana = await server.signUp();
});
after(() => server.close());

const picture = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });

function upload(bytes, { token } = ana) {
  const payload = new FormData();
  payload.append('file', new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
  const headers = token ? { authorization: `Bearer ${token}` } : {};
  return server.app.inject({ method: 'POST', url: '/api/v1/uploads', headers, payload });
}
const served = async (url) => sharp((await server.app.inject(url)).rawPayload).metadata();

test('a photo comes back upright, at most 1600 px, without metadata, with a thumbnail', async () => {
  const sideways = await picture(3200, 1600)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '38/1 43/1 0/1' } })
    .jpeg()
    .toBuffer();
  assert.ok((await sharp(sideways).metadata()).exif);
  const { url } = (await upload(sideways)).json();
  const [full, thumb] = [await served(url), await served(`${url}?size=thumb`)];
  assert.deepEqual([full.width, full.height, full.exif], [800, 1600, undefined]);
  assert.deepEqual([Math.max(thumb.width, thumb.height), thumb.exif], [400, undefined]);
});

test('a small photo is not enlarged, and can be a profile photo', async () => {
  const { url } = (await upload(await picture(60, 40).png().toBuffer())).json();
  assert.equal((await served(url)).width, 60);
  assert.equal((await ana.patch('/me', { photoUrl: url })).body.photoUrl, url);
});

test('what is no photo is refused, whatever it is called', async () => {
  const drawing = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  const cutShort = (await picture(800, 800).jpeg().toBuffer()).subarray(0, 100);
  for (const bytes of ['plain text', drawing, cutShort]) {
    assert.equal((await upload(bytes)).statusCode, 415);
  }
});

test('a file over the limit is refused', async () => {
  assert.equal((await upload(Buffer.alloc(LIMITS.photoBytes + 1))).statusCode, 413);
});

test('a guest cannot upload', async () => {
  assert.equal((await upload(await picture(9, 9).jpeg().toBuffer(), {})).statusCode, 401);
});
