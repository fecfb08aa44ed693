import type { Context } from '../../context';
import type { MediaStore } from '../../storage/media/store';
import type { Jobs } from '../jobs/jobs';
import type { Digests } from './digests';
import type { Scratch } from './scratch';
import type { Signer } from './signer';
import type { Uploads } from './uploads';

/** What videos, photos and their uploads are built from. */
export interface MediaServices extends Context {
  store: MediaStore;
  jobs: Jobs;
  uploads: Uploads;
  digests: Digests;
  scratch: Scratch;
  signer: Signer;
}
