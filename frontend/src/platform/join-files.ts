import { File, FileMode } from 'expo-file-system';
import type { FileStore } from '@/core/uploads';

/** Writes files of the store end to end, holding one at a time in memory. */
export async function joinFiles(files: FileStore, parts: string[], to: string): Promise<void> {
  await files.write(to, '');
  const whole = new File(await files.uri(to)).open(FileMode.WriteOnly);
  try {
    for (const part of parts) await whole.writeBytes(await new File(await files.uri(part)).bytes());
  } finally {
    whole.close();
  }
}
