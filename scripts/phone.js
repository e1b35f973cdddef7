import os from 'node:os';

import { prepare } from './workspace/builds.js';
import { runExpo } from './workspace/programs.js';
import { runCli } from '../server/cli/run.js';
import { Refusal } from '../server/db/refusal.js';

const VIRTUAL_INTERFACE = /^(docker|br-|veth|virbr|vmnet|vboxnet|utun|tun|tailscale|vEthernet)/;

function localNetworkAddress() {
  const found = Object.entries(os.networkInterfaces())
    .filter(([name]) => !VIRTUAL_INTERFACE.test(name))
    .flatMap(([, addresses]) => addresses)
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  if (found) return found.address;
  throw new Refusal("No local network was found. Join the phone's Wi-Fi, or set HOST.");
}

await runCli(async () => {
  await prepare();
  const { readConfig } = await import('../server/config.js');
  const { serve } = await import('../server/main.js');
  const config = readConfig({ HOST: '0.0.0.0', LOG_LEVEL: 'warn', ...process.env });
  const address = config.host === '0.0.0.0' ? localNetworkAddress() : config.host;
  const publicUrl = config.publicUrl ?? `http://${address}:${config.port}`;

  const server = await serve({ ...config, publicUrl });
  console.log(`The phone will use ${publicUrl}. Scan the code below with Expo Go.`);
  await runExpo(['start', ...process.argv.slice(2)], {
    env: { EXPO_PUBLIC_API_URL: publicUrl, PORT: undefined },
  });
  server.stop();
});
