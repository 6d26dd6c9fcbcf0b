import { mkdir, writeFile } from 'node:fs/promises';
import sharp, { type Sharp } from 'sharp';

const ROOT = new URL('../../', import.meta.url);

export function rasterise(svg: string, pixels: number): Sharp {
  return sharp(Buffer.from(svg))
    .resize(pixels, pixels)
    .png({ compressionLevel: 9, adaptiveFiltering: true });
}

/** Writes text or an image to a path that starts at the project's root. */
export async function save(path: string, data: string | Sharp): Promise<void> {
  const file = new URL(path, ROOT);
  await mkdir(new URL('.', file), { recursive: true });
  await writeFile(
    file,
    typeof data === 'string' ? data : await data.toBuffer(),
  );
}
