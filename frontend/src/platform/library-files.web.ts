import { openFiles } from './files';
import type * as phone from './library-files';

const blobAt = async (uri: string): Promise<Blob> => (await fetch(uri)).blob();

export const readPicked: typeof phone.readPicked = async ({ file, uri }, start, end) =>
  new Uint8Array(await (file ?? (await blobAt(uri))).slice(start, end).arrayBuffer());

export const openLibraryFiles: typeof phone.openLibraryFiles = (riderId) => {
  const files = openFiles(riderId);
  return {
    ...files,
    async join(parts, to) {
      const blobs: Blob[] = [];
      for (const part of parts) blobs.push(await blobAt(await files.uri(part)));
      const file = new Blob(blobs);
      await files.adopt({ uri: '', size: file.size, file }, to);
    },
  };
};
