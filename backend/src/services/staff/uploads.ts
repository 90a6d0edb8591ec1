import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { basename, join } from 'node:path';
import { cleanPatternText, PatternTextError } from '@yarn-shop/core/pattern/upload/clean';
import type { Config } from '../../config/config';
import { HttpError, invalidField } from '../../errors';
import { writeWhole } from '../../files';

const MAX_PIXELS = 50_000_000;
const LONGEST_SIDE = 2_400;
/** Checked before any decoder runs, so that an SVG, which can name other files, is never rendered. */
const IMAGE_SIGNATURE = /^(\xff\xd8\xff|\x89PNG|RIFF[^]{4}WEBP)/;
/** Readers look this far from each end of a PDF for its markers. */
const PDF_MARGIN = 1_024;

/** A checked upload. Its name comes from its content, so a stored file never changes. */
export type CheckedFile = { name: string; bytes: Buffer };

const named = (bytes: Buffer, extension: string): CheckedFile => ({
  name: `${createHash('sha256').update(bytes).digest('hex').slice(0, 32)}.${extension}`,
  bytes,
});

const badFile = (field: string, message: string) => new HttpError(400, 'bad_file', `${field}: ${message}`);

export const store = (folder: string, { name, bytes }: CheckedFile) => writeWhole(join(folder, name), bytes);

export const mediaUrl = ({ name }: CheckedFile) => `/media/${name}`;

/** Re-encodes the picture, which also drops its metadata, such as where it was taken. */
export async function checkedImage(field: string, bytes: Buffer): Promise<CheckedFile> {
  if (!IMAGE_SIGNATURE.test(bytes.toString('latin1', 0, 12)))
    throw badFile(field, 'Send a JPEG, PNG or WebP picture.');
  const { default: sharp } = await import('sharp');
  const encoded = await sharp(bytes, { limitInputPixels: MAX_PIXELS })
    .autoOrient()
    .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
    .webp({ quality: 92 })
    .toBuffer()
    .catch(() => {
      throw badFile(field, `The picture is damaged, or has more than ${MAX_PIXELS / 1e6} megapixels.`);
    });
  return named(encoded, 'webp');
}

export function checkedPdf(bytes: Buffer): CheckedFile {
  if (!bytes.subarray(0, PDF_MARGIN).includes('%PDF-')) throw badFile('pdf', 'That file is not a PDF.');
  if (!bytes.subarray(-PDF_MARGIN).includes('%%EOF'))
    throw badFile('pdf', 'The PDF is cut short. Export it again.');
  return named(bytes, 'pdf');
}

export function utf8Text(field: string, bytes: Buffer): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw badFile(field, 'The file is not UTF-8 text. Save it as plain text with the UTF-8 encoding.');
  }
}

export function patternLines(bytes: Buffer): string[] {
  try {
    return cleanPatternText(utf8Text('text', bytes));
  } catch (error) {
    throw error instanceof PatternTextError ? badFile('text', error.message) : error;
  }
}

export function requireUploaded(
  { mediaDir }: Config,
  field: string,
  urls: (string | null | undefined)[] = [],
) {
  const missing = urls.find((url) => url && !existsSync(join(mediaDir, basename(url))));
  if (missing) throw invalidField(field, `${missing} has not been uploaded.`);
}
