import { randomBytes } from 'node:crypto';
import {
  NEEDS_MEDIA,
  hasSomethingToShow,
  type ListingFields,
} from '@barrel/domain/market/listings';
import { photoIdOf } from '@barrel/domain/values/fields';
import { InvalidField } from '@barrel/domain/values/invalid';
import { townLabel, type Town } from '@barrel/domain/values/town';
import type { Media } from '../media';
import type { RecordWriter } from '../records/writer';
import { listedHorse, listedVideo, type ListedVideo, type StoredListing } from './listing-store';
import { stampAfter } from './stamps';

export interface ListingEdit {
  id: string;
  fields: ListingFields;
  /** The nearest town to `fields.location`, which itself is never stored. */
  town: Town;
  before?: StoredListing;
  now: Date;
}

async function horseOf(
  writer: RecordWriter,
  { fields, before }: ListingEdit,
): Promise<StoredListing['horse']> {
  const horse = await writer.get('horse', fields.horseId);
  if (horse) return listedHorse(horse);
  // A listing whose horse was deleted can still be marked sold, but not put back on the market.
  if (before?.horseId === fields.horseId && fields.status !== 'active') return before.horse;
  throw new InvalidField('horseId', 'Choose one of your horses');
}

async function videosOf(writer: RecordWriter, ids: string[]): Promise<ListedVideo[]> {
  const videos: ListedVideo[] = [];
  for (const id of ids) {
    const video = await writer.get('video', id);
    if (!video || video.trashed) throw new InvalidField('videoIds', 'Choose videos from your log');
    videos.push(listedVideo(video));
  }
  return videos;
}

/** Checks an edit against the seller's own records, and gives the listing to store. */
export async function composeListing(
  writer: RecordWriter,
  media: Media,
  edit: ListingEdit,
): Promise<StoredListing> {
  const { id, town, before } = edit;
  const { videoIds, ...fields } = edit.fields;
  const horse = await horseOf(writer, edit);
  const videos = await videosOf(writer, videoIds);
  // A draft may name photos that are still on their way.
  if (fields.status === 'active') {
    for (const ref of fields.photoUrls) {
      if (await media.ownsPhoto(writer.db, writer.ownerId, photoIdOf(ref))) continue;
      throw new InvalidField('photoUrls', 'Use photos of your own that have finished uploading');
    }
    if (!hasSomethingToShow(fields.photoUrls.length, videos)) {
      throw new InvalidField('photoUrls', NEEDS_MEDIA);
    }
  }
  const updatedAt = stampAfter(edit.now, before?.updatedAt);
  return {
    ...fields,
    id,
    sellerId: writer.ownerId,
    location: { lat: town.lat, lng: town.lng },
    town: townLabel(town),
    horse,
    videos,
    mediaKey: before?.status === 'active' ? before.mediaKey : randomBytes(16).toString('hex'),
    createdAt: before?.createdAt ?? updatedAt,
    updatedAt,
  };
}
