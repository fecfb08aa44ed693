import type { App } from '../../http/app';
import type { MediaServices } from '../media/services';
import type { MediaFeature } from '../media/upload-routes';
import type { Uploadable } from '../media/uploadable';
import { folderJob } from '../media/uploads';
import { refreshPoster } from '../photos/posters';
import { readRow } from '../records/rows';
import { videoRoutes } from './routes';
import { addVideoRules, type Video } from './rules';
import { defineViewingCopies } from './viewing-copies';

const NOTHING_KNOWN = { failure: null, sha256: null, blockHash: null, hasViewingCopy: false };

function videoUploadable({ jobs }: MediaServices): Uploadable {
  return {
    kind: 'video',
    fileName: 'original',
    async find(db, ownerId, id) {
      const row = await readRow(db, ownerId, 'video', id);
      return row && (!row.record || row.record.trashed ? 'gone' : (row.record as Video));
    },
    examine: async (file) => (await import('./container')).examineVideo(file),
    async record(writer, id, verdict) {
      if (verdict.status === 'ready') {
        const { folder, ...facts } = verdict;
        await writer.patch('video', id, facts);
        await jobs.add(writer.db, folderJob('convert', { ownerId: writer.ownerId, folder }));
      } else {
        await writer.patch('video', id, { ...NOTHING_KNOWN, ...verdict });
        await refreshPoster(writer, id);
      }
    },
  };
}

export function registerVideos(
  app: App,
  services: MediaServices,
  ffmpeg: string | false,
): MediaFeature {
  addVideoRules(services);
  defineViewingCopies(services, ffmpeg);
  return { uploadable: videoUploadable(services), presenter: videoRoutes(app, services) };
}
