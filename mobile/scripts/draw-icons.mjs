// Draws the icon, the splash and the bare mark: a W that is also a woman with her arms raised.
import { fileURLToPath } from 'node:url'
import sharp from 'sharp'

const mark = (scale) => `
  <g transform="translate(512 512) scale(${scale}) translate(-512 -512)">
    <path d="M236 420 L366 742 L512 478 L658 742 L788 420" fill="none" stroke="#fff" stroke-width="104"
      stroke-linecap="round" stroke-linejoin="round"/>
    <circle cx="512" cy="300" r="78" fill="#A7F3D0"/>
  </g>`

const ground = (radius) => `
  <linearGradient id="ground" x2="1" y2="1"><stop stop-color="#10B981"/><stop offset="1" stop-color="#065F46"/></linearGradient>
  <rect width="1024" height="1024" rx="${radius}" fill="url(#ground)"/>`

const draw = (name, size, shapes) =>
  sharp(Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024">${shapes}</svg>`))
    .resize(size)
    .png({ compressionLevel: 9 })
    .toFile(fileURLToPath(new URL(`../assets/${name}.png`, import.meta.url)))

await draw('icon', 1024, ground(0) + mark(0.95))
await draw('splash', 384, ground(300) + mark(0.9))
// Android crops an adaptive icon to its middle two thirds.
await draw('mark', 432, mark(0.66))
