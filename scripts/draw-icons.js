// Draws the app's icon for Android, iOS and the browser: node scripts/draw-icons.js
import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import sharp from 'sharp';

const ROOT = join(import.meta.dirname, '..');
const NAVY = '#233E55';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

/** The mark of src/assets/Mark.js, with `margin` around its 48 units. */
function icon({ margin, background = NAVY, corner = 0 }) {
  const side = 48 + 2 * margin;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${side} ${side}">
  <rect width="${side}" height="${side}" rx="${corner}" fill="${background}"/>
  <g transform="translate(${margin} ${margin})" stroke="white" stroke-linecap="round" stroke-linejoin="round">
    <path d="M4 42V17L24 6l20 11v25" fill="none" stroke-width="4"/>
    <path d="M20 22h8v8h-8zM13.5 35h8v8h-8zM26.5 35h8v8h-8z" fill="white" stroke-width="2"/>
  </g>
</svg>
`;
}

const render = (svg, pixels) =>
  sharp(Buffer.from(svg), { density: 1200 }).resize(pixels);

async function save(name, content) {
  const file = join(ROOT, name);
  await mkdir(dirname(file), { recursive: true });
  await writeFile(file, content);
}

const rounded = icon({ margin: 12, corner: 16 });
// A launcher may crop an adaptive icon to the middle 66 of its 108 units.
const foreground = icon({ margin: 30, background: 'none' });

await save('web/public/icon.svg', rounded);
// The App Store refuses an icon with an alpha channel.
await save(
  'ios/CargoTracker/Images.xcassets/AppIcon.appiconset/icon.png',
  render(icon({ margin: 13 }), 1024)
    .removeAlpha()
    .png(),
);
for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
  const folder = `android/app/src/main/res/mipmap-${density}`;
  await save(`${folder}/ic_launcher.png`, render(rounded, 48 * scale).png());
  await save(
    `${folder}/ic_launcher_foreground.png`,
    render(foreground, 108 * scale).png(),
  );
}
