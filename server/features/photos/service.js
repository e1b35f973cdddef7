import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

import { LIMITS } from '../../../core/limits.js';
import { id as idSchema } from '../../../core/schemas/fields.js';
import { ApiError, invalid, notFound } from '../../common/errors.js';
import { allRows, firstRow } from '../../common/transactions.js';

const URL_PREFIX = '/api/v1/uploads/';
const EDGES = { full: LIMITS.photoEdge, thumb: LIMITS.thumbnailEdge };
const UNUSED_LIFE_MS = 30 * 86_400_000;

// Strangers' files meet only the decoders that photos need.
sharp.block({ operation: ['VipsForeignLoadSvg', 'VipsForeignLoadTiff', 'VipsForeignLoadVips'] });

const fileOf = (ctx, id, size) => path.join(ctx.config.uploadsDir, `${id}-${size}.jpg`);

const reencode = (bytes, edge) =>
  sharp(bytes, { limitInputPixels: LIMITS.photoInputPixels })
    .rotate()
    .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer()
    .catch((error) => {
      if (error.message.includes('pixel limit')) {
        const limit = `${LIMITS.photoInputPixels / 1e6} megapixels`;
        throw new ApiError(413, 'too_large', `A photo can be at most ${limit}`);
      }
      throw new ApiError(415, 'unsupported_type', 'This is not a whole JPEG, PNG or WebP picture');
    });

export async function storePhoto(ctx, bytes) {
  if (!bytes?.length) throw invalid({ file: 'Attach a photo as the field "file"' });
  const id = randomUUID();
  const full = await reencode(bytes, EDGES.full);
  const sizes = { full, thumb: await reencode(full, EDGES.thumb) };
  const discardAt = new Date(ctx.now.getTime() + UNUSED_LIFE_MS);
  // The row comes first, so that files left by a crash are discarded with it.
  await ctx.db.insertInto('uploads').values({ id, ownerId: ctx.viewer.id, discardAt }).execute();
  await fs.mkdir(ctx.config.uploadsDir, { recursive: true });
  for (const [size, data] of Object.entries(sizes)) {
    await fs.writeFile(fileOf(ctx, id, size), data, { flush: true });
  }
  return { url: URL_PREFIX + id };
}

/** Until it is used, a photo's address is known to its owner alone. */
export async function readPhoto(ctx, id, size) {
  const allowed = await firstRow(
    ctx,
    sql`select from uploads u where u.id = ${id} and (u.discard_at > ${ctx.now}
      or exists (select from photo_uses where upload_id = u.id and audience = 'everyone'))`
  );
  if (!allowed) throw notFound('photo');
  return fs.readFile(fileOf(ctx, id, size));
}

/** Makes `urls`, the caller's own uploads, the public photos of a subject. Replaced ones go. */
export async function showPhotos(tx, { subjectType, subjectId, field }, urls) {
  const ids = urls.map((url) => idSchema.safeParse(url.replace(URL_PREFIX, '')).data ?? null);
  const own = await allRows(
    tx,
    sql`update uploads set discard_at = null
      where id = any(${ids}::uuid[]) and owner_id = ${tx.viewer.id} returning id`
  );
  const ownUrls = own.map(({ id }) => URL_PREFIX + id);
  if (!urls.every((url) => ownUrls.includes(url))) {
    throw invalid({ [field]: 'Use a photo that you uploaded' });
  }
  const replaced = await allRows(
    tx,
    sql`delete from photo_uses where subject_type = ${subjectType} and subject_id = ${subjectId}
      returning upload_id`
  );
  await sql`insert into photo_uses (subject_type, subject_id, upload_id, audience)
    select ${subjectType}, ${subjectId}, unnest(${own.map(({ id }) => id)}::uuid[]), 'everyone'`.execute(
    tx.db
  );
  await sql`update uploads u set discard_at = ${tx.now}
    where id = any(${replaced.map(({ uploadId }) => uploadId)}::uuid[])
      and not exists (select from photo_uses where upload_id = u.id)`.execute(tx.db);
}

export async function discardUnusedPhotos(ctx) {
  const gone = await allRows(
    ctx,
    sql`delete from uploads where discard_at <= ${ctx.now} returning id`
  );
  for (const { id } of gone) {
    for (const size of Object.keys(EDGES)) await fs.rm(fileOf(ctx, id, size), { force: true });
  }
}
