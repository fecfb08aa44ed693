import type { Context } from './context';
import { registerAccounts } from './features/accounts';
import { requireSessions } from './features/accounts/sessions';
import { registerCatalog } from './features/catalog';
import { registerMarket } from './features/market';
import { registerMedia, type Media, type MediaOptions } from './features/media';
import { registerPlaces } from './features/places';
import { Places } from './features/places/places';
import { registerRecords } from './features/records';
import { RecordService } from './features/records/service';
import { registerShare } from './features/share';
import { registerWeather } from './features/weather';
import { createApp, type App } from './http/app';
import { serveWebApp } from './http/web-app';
import type { Settings } from './settings';
import { openDatabase } from './storage/database';

/** How long requests under way may take to finish at shutdown. A cut chunk is sent again. */
const SHUTDOWN_GRACE_MS = 5000;

export interface ServerOptions {
  /** The folder with the app's web build. Without it only the API is served. */
  webRoot?: string;
  now?: () => Date;
  logTo?: NodeJS.WritableStream;
  media?: MediaOptions;
}

export interface Backend {
  app: App;
  context: Context;
  media: Media;
  close: () => Promise<void>;
}

/** Builds every feature on one database, without listening. The operator's commands use it too. */
export async function buildBackend(
  settings: Settings,
  options: ServerOptions = {},
): Promise<Backend> {
  const { now = () => new Date() } = options;
  const app = await createApp(settings, options.logTo);
  const db = await openDatabase(settings);
  const records = new RecordService(db, now);
  const context = { settings, db, now, records, log: app.log, places: new Places() };

  requireSessions(app, context);
  const media = await registerMedia(app, context, options.media);
  registerAccounts(app, context, media.eraseAccount);
  registerRecords(app, context, media.passFor);
  registerShare(app, context);
  registerPlaces(app, context.places);
  registerCatalog(app, context);
  registerWeather(app, context);
  registerMarket(app, context, media);
  if (options.webRoot) await serveWebApp(app, options.webRoot);

  async function close(): Promise<void> {
    const cutOff = setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE_MS);
    await app.close();
    clearTimeout(cutOff);
    await media.close();
    await db.destroy();
  }
  return { app, context, media, close };
}

export async function startServer(
  settings: Settings,
  options?: ServerOptions,
): Promise<Backend & { url: string }> {
  const backend = await buildBackend(settings, options);
  try {
    return {
      ...backend,
      url: await backend.app.listen({ port: settings.port, host: settings.host }),
    };
  } catch (error) {
    await backend.close();
    throw error;
  }
}
