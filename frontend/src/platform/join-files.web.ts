import type * as phone from './join-files';

export const joinFiles: typeof phone.joinFiles = async (files, parts, to) => {
  const blobs: Blob[] = [];
  for (const part of parts) blobs.push(await (await fetch(await files.uri(part))).blob());
  const file = new Blob(blobs);
  await files.adopt({ uri: '', size: file.size, file }, to);
};
