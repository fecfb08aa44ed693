import { File, FileMode } from 'expo-file-system';
import type { IntakePorts, LibraryFiles } from '@/core/library';
import { openFiles, riderFile } from './files';

export const readPicked: IntakePorts['readPicked'] = async ({ uri }, start, end) => {
  const picked = new File(uri).open(FileMode.ReadOnly);
  try {
    picked.offset = start;
    return await picked.readBytes(end - start);
  } finally {
    picked.close();
  }
};

export function openLibraryFiles(riderId: string): LibraryFiles {
  return {
    ...openFiles(riderId),
    async join(parts, to) {
      const whole = riderFile(riderId, to);
      whole.create({ overwrite: true, intermediates: true });
      const handle = whole.open(FileMode.WriteOnly);
      try {
        for (const part of parts) await handle.writeBytes(await riderFile(riderId, part).bytes());
      } finally {
        handle.close();
      }
    },
  };
}
