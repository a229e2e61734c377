import { fileURLToPath } from 'node:url';

const fontFile = name =>
  fileURLToPath(import.meta.resolve(`dejavu-fonts-ttf/ttf/${name}.ttf`));

/** Latin, Greek and Cyrillic print; a character that they lack prints as a box. */
export const FONTS = {
  regular: fontFile('DejaVuSans'),
  bold: fontFile('DejaVuSans-Bold'),
};
