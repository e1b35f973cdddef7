// The holder of a folder listens on a socket inside it. A crash leaves a socket that no longer
// answers, so the lock never sticks; and commands reach the running database through it.
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs';
import net from 'node:net';
import os from 'node:os';
import path from 'node:path';

import { Refusal } from '../refusal.js';

const LONGEST_SOCKET_PATH = 100;
const NOBODY_LISTENS = ['ECONNREFUSED', 'ECONNRESET', 'ENOENT', 'ENOTSOCK'];
const onWindows = process.platform === 'win32';

/** Calls `use` with an address for the socket at `file`, whose own path may be too long for one. */
function withAddress(file, use) {
  if (onWindows) return use(`\\\\?\\pipe\\travel-buddy-${path.basename(file)}`);
  if (Buffer.byteLength(file) <= LONGEST_SOCKET_PATH) return use(file);
  const shortcut = path.join(os.tmpdir(), `tb-${randomBytes(6).toString('hex')}`);
  fs.symlinkSync(path.dirname(file), shortcut);
  try {
    return use(path.join(shortcut, path.basename(file)));
  } finally {
    fs.unlinkSync(shortcut);
  }
}

/** A socket for `pg` that leads to the holder, whatever address `pg` asks for. */
export function socketTo(holder) {
  const socket = new net.Socket();
  socket.connect = () =>
    withAddress(holder, (address) => net.Socket.prototype.connect.call(socket, address));
  return socket;
}

async function answers(file) {
  const socket = socketTo(file);
  try {
    await once(socket.connect(), 'connect');
    return true;
  } catch (error) {
    if (NOBODY_LISTENS.includes(error.code)) return false;
    throw error;
  } finally {
    socket.destroy();
  }
}

/**
 * Gives `{ server, release }`, or `{ holder }` when another process has the folder. Each contender
 * listens before it looks for others, so two can never both win.
 */
export async function lockFolder(dataDir) {
  const dir = path.resolve(dataDir, 'lock');
  fs.mkdirSync(dir, { recursive: true, mode: 0o700 });
  const own = path.join(dir, randomBytes(6).toString('hex'));
  const server = net.createServer((socket) => socket.on('error', () => socket.destroy())).unref();
  withAddress(own, (address) => server.listen(address));
  await once(server, 'listening');
  if (onWindows) fs.writeFileSync(own, '');
  const release = () => {
    server.close();
    fs.rmSync(own, { force: true });
  };

  for (const name of fs.readdirSync(dir)) {
    const other = path.join(dir, name);
    if (other === own) continue;
    if (await answers(other)) {
      release();
      return { holder: other };
    }
    fs.rmSync(other, { force: true });
  }
  return { server, release };
}

/** As `lockFolder`, for work that cannot share the folder. */
export async function holdFolder(dataDir) {
  const lock = await lockFolder(dataDir);
  if (!lock.holder) return lock;
  throw new Refusal(`Another Travel Buddy process is using ${dataDir}. Stop it first.`);
}
