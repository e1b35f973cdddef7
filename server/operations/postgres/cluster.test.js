import assert from 'node:assert/strict';
import { test } from 'node:test';

import { openCluster } from '../../cluster/index.js';
import { startRedis } from '../../testing/redis.js';
import { createScope, eventually } from '../fixtures.js';

const log = { info() {}, warn() {}, error: ({ err }) => assert.ifError(err) };

test('two nodes on one Redis', async (t) => {
  const scope = createScope(t);
  const redis = await startRedis();
  scope.onEnd(redis.stop);
  const nodes = await Promise.all([1, 2].map(() => openCluster({ redisUrl: redis.url, log })));
  for (const node of nodes) scope.onEnd(node.close);
  const heard = nodes.map((node) => {
    const topics = [];
    for (const topic of ['news', 'relinked']) node.subscribe(topic, (p) => topics.push(p ?? topic));
    return topics;
  });

  await t.test('each hears a message once', async () => {
    await nodes[0].publish('news', 'first');
    await eventually(() => heard[1].length > 0);
    await nodes[1].publish('news', 'second');
    await eventually(() => heard[0].includes('second'));
    for (const topics of heard) assert.deepEqual(topics.splice(0), ['first', 'second']);
  });

  await t.test('one of them runs a job that is due on both', async (subtest) => {
    const pair = await Promise.all([1, 2].map(() => openCluster({ redisUrl: redis.url, log })));
    let runs = 0;
    subtest.mock.timers.enable({ apis: ['setInterval'] });
    for (const node of pair) node.every('sweep', 600_000, () => (runs += 1));
    subtest.mock.timers.tick(600_000);
    for (const node of pair) await node.close();
    assert.equal(runs, 1);
  });

  await t.test('limits are shared, and hold on each node while Redis is away', async () => {
    const [here, there] = nodes.map((node) =>
      node.createLimiter({ keyPrefix: 'wave', points: 1, duration: 600 })
    );
    await here.consume('ana');
    await assert.rejects(there.consume('ana'), { remainingPoints: 0 });

    await redis.stop();
    await eventually(() => nodes.every((node) => !node.isLinked()));
    await here.consume('ben');
    await assert.rejects(here.consume('ben'), { remainingPoints: 0 });
  });

  await t.test('both learn that they may have missed messages', async () => {
    await redis.start();
    await eventually(() => nodes.every((node) => node.isLinked()));
    assert.deepEqual(heard, [['relinked'], ['relinked']]);
  });
});
