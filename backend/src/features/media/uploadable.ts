import type { FileFailure, MediaKind, MediaReply } from '@barrel/domain/upload/protocol';
import type { Database } from '../../storage/database';
import type { MediaTables } from '../../storage/tables/media';
import type { RecordWriter } from '../records/writer';

export type Upload = MediaTables['uploads'];

/** Names one video or photo. Ids resolve only within their owner's account. */
export type MediaId = Pick<Upload, 'ownerId' | 'kind' | 'id'>;

/** What the upload protocol needs to know of a video's or photo's record. */
export interface Declared extends MediaReply {
  failure: string | null;
}

/** What was learned from a file that arrived whole and is usable. */
export interface Examined {
  contentType: string;
  durationSec?: number;
  /** Stored in place of the file that was sent. */
  replacement?: Buffer;
}

export type Verdict =
  | { status: 'uploading' }
  | { status: 'failed'; failure: FileFailure }
  | { status: 'ready'; folder: string; sha256: string; blockHash: string; durationSec?: number };

/** What differs between videos and photos. The rest of the upload protocol is shared. */
export interface Uploadable {
  kind: MediaKind;
  /** The stored file's name in the upload's folder. */
  fileName: 'original' | 'photo';
  /** Undefined while the record has not arrived. */
  find(db: Database, ownerId: string, id: string): Promise<Declared | 'gone' | undefined>;
  /** Throws only if the file could not be read, which is tried again. */
  examine(file: string): Promise<Examined | FileFailure>;
  record(writer: RecordWriter, id: string, verdict: Verdict): Promise<void>;
}
