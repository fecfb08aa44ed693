import type { KeptPhotos } from '@/core/photos/kept-photos';
import type { RiderBase, RiderService } from '@/core/session/rider';
import { openLibrary, type Library } from './library';
import { openMessages, type Messages } from './messages';
import { openPhotos } from './photos';
import { openReminders, type Reminders } from './reminders';
import { openTrips, type Trips } from './trips';
import { openUploads, type Uploads } from './uploads';

/** A signed-in rider with all her services, as screens and background tasks use her. */
export interface Rider extends RiderBase, RiderService {
  uploads: Uploads;
  photos: KeptPhotos;
  library: Library;
  reminders: Reminders;
  trips: Trips;
  messages: Messages;
}

export async function equipRider(base: RiderBase): Promise<Rider> {
  const uploads = await openUploads(base);
  const [library, reminders, trips, messages] = await Promise.all([
    openLibrary(base, uploads),
    openReminders(base),
    openTrips(base),
    openMessages(base),
  ]);
  return {
    ...base,
    uploads,
    photos: openPhotos(base, uploads),
    library,
    reminders,
    trips,
    messages,
    async close(reason) {
      await Promise.all([library, reminders, trips, messages].map((each) => each.close(reason)));
      await uploads.close(reason);
    },
  };
}
