import type { FastifyBaseLogger } from 'fastify';
import type { Places } from './features/places/places';
import type { RecordService } from './features/records/service';
import type { Settings } from './settings';
import type { Database } from './storage/database';

/** What every feature is built from. */
export interface Context {
  settings: Settings;
  db: Database;
  records: RecordService;
  places: Places;
  log: FastifyBaseLogger;
  now: () => Date;
}
