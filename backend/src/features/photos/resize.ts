import { readFile } from 'node:fs/promises';
import { MAX_PHOTO_PIXELS, type FileFailure } from '@barrel/domain/upload/protocol';
import type { Examined } from '../media/uploadable';

/** Sharp enough to read the number on a membership card. */
const LONGEST_SIDE = 2048;

/** Not SVG, which is a program that draws a picture. `heif` is AVIF, as sharp decodes no HEIC. */
const FORMATS = ['jpeg', 'png', 'webp', 'gif', 'heif'];

/** An upright sRGB JPEG. Sharp writes no metadata unless asked, so the position goes too. */
export async function resizePhoto(file: string): Promise<Examined | FileFailure> {
  const { default: sharp } = await import('sharp');
  // Each photo is read once, so a cache would only hold memory.
  sharp.cache(false);
  // Read apart from decoding, since sharp's errors do not tell a bad disk from a bad photo.
  const bytes = await readFile(file);
  try {
    const { format, width, height } = await sharp(bytes, { limitInputPixels: false }).metadata();
    if (!FORMATS.includes(format)) return 'not_a_photo';
    if (width * height > MAX_PHOTO_PIXELS) return 'too_many_pixels';
    const replacement = await sharp(bytes, { failOn: 'truncated', autoOrient: true })
      .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: '#ffffff' })
      .jpeg({ quality: 82 })
      .toBuffer();
    return { contentType: 'image/jpeg', replacement };
  } catch {
    return 'not_a_photo';
  }
}
