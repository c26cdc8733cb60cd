import { imageLimits } from '@wlj/contract/community'
import { DAY } from '@wlj/contract/time'
import { buffer } from 'node:stream/consumers'
import sharp from 'sharp'
import { expect, test } from 'vitest'
import { files } from '../../src/db/schema/files'
import { addFile } from '../catalogue/rows'
import { useApp } from '../support/app'
import { aPost, isOnDisk, members, ok, picture, post, sendImage, upload } from './doings'

const app = useApp()

async function stored(bytes) {
  const { key } = await ok(sendImage(await app.member(), bytes))
  return buffer((await app.ctx().files.open(key)).read())
}

test('a photo is stored upright, at 1,600 pixels, and without where it was taken', async () => {
  const photo = await picture(3200, 2400)
    .withMetadata({ orientation: 6 })
    .withExifMerge({
      IFD0: { Artist: 'Wanjiru' },
      IFD3: { GPSLatitudeRef: 'S', GPSLatitude: '1/1 17/1 0/1', GPSMapDatum: 'Nyeri' },
    })
    .jpeg()
    .toBuffer()
  expect(photo.toString('latin1')).toContain('Nyeri')

  const kept = await stored(Buffer.concat([photo, Buffer.from('tail')]))
  const { width, height, exif, xmp } = await sharp(kept).metadata()
  expect({ width, height, exif, xmp }).toEqual({ width: 1200, height: 1600 })
  expect(kept.toString('latin1')).not.toMatch(/Nyeri|Wanjiru|Exif|tail/)
})

test.each(['png', 'webp'])('a %s is taken, and is not enlarged', async (format) => {
  const kept = await stored(await picture().toFormat(format).toBuffer())
  expect(await sharp(kept).metadata()).toMatchObject({ format: 'jpeg', width: 40 })
})

test.each([
  ['nothing', async () => Buffer.alloc(0), 400],
  ['text', async () => Buffer.from('not a picture'), 400],
  ['an SVG', async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'), 400],
  ['half a JPEG', async () => (await picture(900, 900).jpeg().toBuffer()).subarray(0, 2000), 400],
  [
    'a small file that unpacks to a huge one',
    () => picture(6000, 6000).png({ compressionLevel: 3 }).toBuffer(),
    413,
  ],
  ['more than 5 MB', async () => Buffer.alloc(imageLimits.bytes + 1), 413],
])('%s is refused, and nothing is stored', async (_what, make, status) => {
  const before = await app.db().$count(files)
  const refused = await sendImage(await app.member(), await make())
  expect([refused.status, refused.body.field]).toEqual([status, 'body'])
  expect(await app.db().$count(files)).toBe(before)
})

test('she attaches only her own uploads, once each, and four at most', async () => {
  const [her, another] = await members(app, 2)
  const five = await Promise.all([1, 2, 3, 4, 5].map(() => upload(her)))
  for (const imageKeys of [
    [await upload(another)],
    [(await addFile(app)).key],
    ['made-up'],
    [five[0], five[0]],
    five,
  ]) {
    const { status, body } = await her.post('/posts', aPost({ imageKeys }))
    expect([status, body.field]).toEqual([400, 'imageKeys'])
  }
  const four = five.slice(1)
  expect((await post(her, { imageKeys: four })).images.map(({ key }) => key)).toEqual(four)
})

test('an upload that no post uses goes after a day', async () => {
  const her = await app.member()
  const [used, unused] = [await upload(her), await upload(her)]
  await post(her, { imageKeys: [used] })
  app.clock.advance(DAY + 1)
  await app.runTask('unused-files')
  expect([await isOnDisk(app, used), await isOnDisk(app, unused)]).toEqual([true, false])
})
