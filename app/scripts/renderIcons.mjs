// Renders the icons from assets/mark.svg: node app/scripts/renderIcons.mjs
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const SURFACE_NAVY = '#1a2744';
const asset = (name) => fileURLToPath(new URL(`../assets/${name}`, import.meta.url));

// Only Android's icon and the splash need the wide margin around the mark.
const cropped = (size) =>
  sharp(asset('mark.svg'), { density: 144 })
    .extract({ left: 384, top: 384, width: 1280, height: 1280 })
    .resize(size)
    .flatten({ background: SURFACE_NAVY });

await sharp(asset('mark.svg')).toFile(asset('adaptive-icon.png'));
await cropped(1024).toFile(asset('icon.png'));
await cropped(256).toFile(asset('logo.png'));
await cropped(48).toFile(asset('favicon.png'));
