import { copyFile } from 'node:fs/promises';
import { fonts } from '../../src/config/theme';

const PACKAGES: Record<string, string> = {
  Fredoka: 'fredoka',
  SourceSans3: 'source-sans-3',
  SourceCodePro: 'source-code-pro',
};

const WEIGHTS: Record<string, number> = {
  Regular: 400,
  Medium: 500,
  SemiBold: 600,
};

// A file named by its PostScript name gives one fontFamily for both platforms.
for (const font of Object.values(fonts)) {
  const [family, weight] = font.split('-');
  const source = `node_modules/@expo-google-fonts/${PACKAGES[family]}`;
  const cut = WEIGHTS[weight] + weight;
  await copyFile(
    `${source}/${cut}/${family}_${cut}.ttf`,
    `assets/fonts/${font}.ttf`,
  );
  await copyFile(
    `${source}/LICENSE_FONT`,
    `assets/licenses/${PACKAGES[family]}.txt`,
  );
}
