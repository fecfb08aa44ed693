import type { ByteSource } from '@barrel/domain/video/byte-source';
import type { FileStore, PickedFile } from '../uploads';

export interface LibraryFiles extends FileStore {
  /** Renames a file, replacing any file at `to`. */
  move: (from: string, to: string) => Promise<void>;
  /** Writes the parts end to end. A crash may leave any part of the result. */
  join: (parts: string[], to: string) => Promise<void>;
}

export interface IntakePorts {
  bytesOf: (file: PickedFile) => ByteSource;
  /** A JPEG of the frame at that time. Rejects if this device cannot decode the video. */
  makePoster: (videoUri: string, atSec: number) => Promise<PickedFile>;
}
