import {
  listingFields,
  listingReply,
  type Listing,
  type ListingFields,
} from '@barrel/domain/market/listings';
import { mediaReply } from '@barrel/domain/upload/protocol';
import { InvalidField } from '@barrel/domain/values/invalid';
import { dequal } from 'dequal/lite';
import { ApiFailure } from '../../api/failure';
import type { RiderBase } from '../session/rider';

const PHOTO_WAIT_MS = 30_000;
const PHOTO_POLL_MS = 500;
const FIELD_NAMES = listingFields.keyof().options;

type Ports = Pick<RiderBase, 'api' | 'sync' | 'clock'>;

/** Another device changed a field that this edit changes too. */
export class ChangedElsewhere extends Error {
  constructor() {
    super('This listing was just changed on another device. Try again to keep your version.');
  }
}

function changesBetween(before: ListingFields, after: ListingFields): Partial<ListingFields> {
  const changed = FIELD_NAMES.filter((name) => !dequal(before[name], after[name]));
  return Object.fromEntries(changed.map((name) => [name, after[name]]));
}

/** Photos travel by the upload queue, and one that was just picked is still on its way. */
async function awaitPhotos({ api, clock }: Ports, photoUrls: string[]): Promise<void> {
  const deadline = clock.now() + PHOTO_WAIT_MS;
  for (const path of photoUrls) {
    for (;;) {
      const photo = await api.get(path, mediaReply).catch((error: unknown) => {
        if (error instanceof ApiFailure && error.status === 404) return undefined;
        throw error;
      });
      if (photo?.status === 'ready') break;
      if (photo?.status === 'failed') {
        throw new InvalidField('photoUrls', 'One of these photos could not be read. Remove it');
      }
      if (clock.now() > deadline) {
        const reason = 'A photo is still uploading. Try again soon, or save a draft for now';
        throw new InvalidField('photoUrls', reason);
      }
      await new Promise<void>((resolve) => clock.after(PHOTO_POLL_MS, resolve));
    }
  }
}

/** Saves one listing for as long as a form is open, however many tries that takes. */
export class ListingSaver {
  private posted = false;
  private latest?: Listing;

  constructor(
    private readonly ports: Ports,
    private readonly id: string,
    private readonly opened?: Listing,
  ) {
    this.latest = opened;
  }

  /** Throws `InvalidField` for a field that the server refuses. */
  save(fields: ListingFields): Promise<Listing> {
    return this.send(fields).catch((error: unknown) => {
      if (!(error instanceof ApiFailure) || !error.field) throw error;
      throw new InvalidField(error.field, error.message.replace(`${error.field}: `, ''));
    });
  }

  private async send(fields: ListingFields): Promise<Listing> {
    const { api, sync } = this.ports;
    const changes = this.opened ? changesBetween(this.opened, fields) : fields;
    // The horse and the videos may so far be on this phone alone.
    if (changes.horseId || changes.videoIds) await sync.flush();
    if (fields.status === 'active') await awaitPhotos(this.ports, fields.photoUrls);
    if (this.opened) return this.edit(changes);

    const isRepeat = this.posted;
    this.posted = true;
    this.latest = await api.post('/listings', { ...fields, id: this.id }, listingReply);
    // An earlier try may have arrived after all, and a repeat changes nothing.
    return isRepeat ? this.edit(fields) : this.latest;
  }

  /** Edits to different fields both survive. Where both changed one, the rider is asked to confirm. */
  private async edit(changes: Partial<ListingFields>): Promise<Listing> {
    const base = this.latest as Listing;
    try {
      const path = `/listings/${this.id}`;
      return await this.ports.api.put(path, { ...base, ...changes }, listingReply);
    } catch (error) {
      if (!(error instanceof ApiFailure) || error.code !== 'conflict') throw error;
      const current = listingReply.parse(error.body?.current);
      this.latest = current;
      const mineToo = changesBetween(current, { ...current, ...changes });
      if (Object.keys(changesBetween(base, current)).some((name) => name in mineToo)) {
        throw new ChangedElsewhere();
      }
      return this.edit(changes);
    }
  }
}
