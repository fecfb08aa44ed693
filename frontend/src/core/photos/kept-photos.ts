import { photoIdOf, photoRefOf } from '@barrel/domain/values/fields';
import type { RecordStore } from '../records';
import type { FileStore, PickedFile } from '../uploads/ports';

const FOLDER = 'photos';
const DOWNLOAD_TIMEOUT_MS = 60_000;

/** A JPEG in the system's cache, and its bytes. */
export interface PickedPhoto {
  uri: string;
  bytes: Uint8Array;
}

export interface PhotoPorts {
  files: FileStore & { move: (from: string, to: string) => Promise<void> };
  /** Takes the file over, and uploads it under this id. */
  enqueue: (picked: PickedFile, id: string) => Promise<unknown>;
  signedUrl: (id: string) => string | undefined;
  newId: () => string;
}

const pathOf = (photoUrl: string): string => `${FOLDER}/${photoIdOf(photoUrl)}.jpg`;

async function download(url: string | undefined): Promise<Uint8Array> {
  if (!url) throw new Error('This device has not synced yet');
  const request = new AbortController();
  const timer = setTimeout(() => request.abort(), DOWNLOAD_TIMEOUT_MS);
  try {
    const reply = await fetch(url, { signal: request.signal });
    // A captive portal answers 200 with a page of its own.
    if (!reply.ok || !reply.headers.get('content-type')?.startsWith('image/')) {
      throw new Error('The server does not have this photo yet');
    }
    return new Uint8Array(await reply.arrayBuffer());
  } finally {
    clearTimeout(timer);
  }
}

/** The rider's photos on this device, so that they show with no signal. A photo never changes. */
export class KeptPhotos {
  constructor(private readonly ports: PhotoPorts) {}

  /** Queues the photo for upload, and gives the name by which a record holds it. */
  async add({ uri, bytes }: PickedPhoto): Promise<string> {
    const id = this.ports.newId();
    await this.keep(photoRefOf(id), bytes);
    await this.ports.enqueue({ uri, size: bytes.length }, id);
    return photoRefOf(id);
  }

  /** What an image can open. Rejects while neither this device nor the server can give it. */
  async uriOf(photoUrl: string): Promise<string> {
    const { files, signedUrl } = this.ports;
    if (!(await files.size(pathOf(photoUrl)))) {
      const url = signedUrl(photoIdOf(photoUrl));
      const bytes = await download(url);
      try {
        await this.keep(photoUrl, bytes);
      } catch {
        // A full phone can still show it while there is signal.
        return url as string;
      }
    }
    return files.uri(pathOf(photoUrl));
  }

  /** Removes the copies that no record names. For launch, when no open form can hold one. */
  async sweep(records: RecordStore): Promise<void> {
    const { files } = this.ports;
    const holders = [records.all('horse'), records.all('profile'), records.all('visionItem')];
    const named = JSON.stringify([holders, records.setAside]);
    for (const name of await files.list(FOLDER)) {
      if (!named.includes(name.replace(/\.jpg$/, ''))) await files.remove(`${FOLDER}/${name}`);
    }
  }

  /** Written aside first, so that a crash cannot leave half a picture under its name. */
  private async keep(photoUrl: string, bytes: Uint8Array): Promise<void> {
    const path = pathOf(photoUrl);
    await this.ports.files.write(`${path}.part`, bytes);
    await this.ports.files.move(`${path}.part`, path);
  }
}
