import { fileURLToPath } from 'node:url';
import { startServer, type Backend } from '../server';
import { readSettings, type Settings } from '../settings';

/** Beside the bundled programs, in a checkout's `dist` and in the installed package alike. */
const WEB_ROOT = fileURLToPath(new URL('../web', import.meta.url));

/** Serves until SIGINT or SIGTERM, and then lets the work under way finish. */
export async function serve(
  settings: Settings = readSettings(process.env),
): Promise<Backend & { url: string }> {
  const server = await startServer(settings, { webRoot: WEB_ROOT });
  let closing: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      server.context.log.info({ signal }, 'shutting down');
      closing ??= server.close();
    });
  }
  // Standard output is the structured log.
  console.error(`Barrel Racing Record is at ${server.url}/app/`);
  return server;
}
