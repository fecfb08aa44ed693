import path from 'node:path';
import type { Settings } from '../../settings';
import { DiskStore } from './disk-store';
import type { MediaStore } from './store';

export async function openStore(settings: Pick<Settings, 'dataDir' | 's3'>): Promise<MediaStore> {
  if (!settings.s3) return new DiskStore(path.join(settings.dataDir, 'media'));
  const { S3Store } = await import('./s3-store');
  const { connectToBucket } = await import('./s3-bucket');
  return new S3Store(await connectToBucket(settings.s3), settings.s3.bucket);
}
