import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

export const secretFile = (dataDir) => path.join(dataDir, 'jwt-secret');

/** Fills in JWT_SECRET from the data folder, where it is generated once. */
export function withJwtSecret(config) {
  if (config.jwtSecret) return config;
  const file = secretFile(config.dataDir);
  if (!fs.existsSync(file)) {
    fs.mkdirSync(config.dataDir, { recursive: true, mode: 0o700 });
    const draft = `${file}.${process.pid}`;
    fs.writeFileSync(draft, randomBytes(48).toString('base64url'), { mode: 0o600, flush: true });
    fs.renameSync(draft, file);
  }
  return { ...config, jwtSecret: fs.readFileSync(file, 'utf8').trim() };
}
