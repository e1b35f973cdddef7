import { dirOfProgram, freePort, startProgram } from './process.js';

export const findRedis = () => dirOfProgram('redis-server');

/** A Redis server on loopback that keeps nothing on disk. `start` restarts it on the same port. */
export async function startRedis() {
  const port = await freePort();
  const args = ['--bind', '127.0.0.1', '--port', String(port), '--save', ''];
  let server;
  async function start() {
    server = await startProgram('redis-server', args, { ready: /Ready to accept connections/ });
  }
  await start();
  return { url: `redis://127.0.0.1:${port}`, start, stop: () => server.stop('SIGKILL') };
}
