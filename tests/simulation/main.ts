import { fork } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { startTestServer } from '../support/server';
import { simulate } from './simulate';

// npm run simulate -- [how many seeds] [first seed] [processes]

const [count = 100, first = 1, processes = availableParallelism(), lane] = process.argv
  .slice(2)
  .map(Number);

if (lane === undefined) {
  const totals = { passed: 0, failed: 0, videos: 0 };
  const lanes = Array.from({ length: Math.min(processes, count) }, (_, i) =>
    fork(process.argv[1], [count, first, processes, i].map(String)).on('message', (videos) => {
      totals[Number(videos) < 0 ? 'failed' : 'passed']++;
      totals.videos += Math.max(0, Number(videos));
    }),
  );
  await Promise.all(lanes.map((child) => once(child, 'close')));
  console.log(`${totals.passed} passed, ${totals.failed} failed (${totals.videos} videos)`);
  process.exitCode = totals.passed === count ? 0 : 1;
} else {
  const server = await startTestServer();
  for (let seed = first + lane; seed < first + count; seed += processes) {
    const videos = await simulate(server, seed).catch((error) => {
      console.error(`Seed ${seed}: ${error.stack}`);
      return -1;
    });
    process.send!(videos);
  }
  await server.close();
  process.disconnect();
}
