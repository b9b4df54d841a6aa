import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_IMAGE_BYTES } from '@goodround/contract';
import { sql } from 'kysely';
import sharp from 'sharp';
import { deleteUnusedImages } from '../controllers/images';
import { newOrganizer, signUp } from './support/builders';
import { plainPicture, plainPng, upload } from './support/pictures';
import { assertInvalid, startTestServer } from './support/testServer';

const { url, db, context } = await startTestServer();
const organizer = await newOrganizer(url);

// Made before the first upload, after which this process's sharp reads nothing but JPEG and PNG.
const sideways = await plainPicture(3000, 2000)
  .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '44/1 11/1 0/1' } })
  .withMetadata({ orientation: 6 })
  .jpeg()
  .toBuffer();
const png = await plainPng(40, 30);
const refusals = [
  [await plainPicture(40, 30).webp().toBuffer(), /JPEG or PNG/],
  [Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'), /JPEG or PNG/],
  [Buffer.alloc(0), /empty/],
  [Buffer.concat([png, Buffer.alloc(MAX_IMAGE_BYTES)]), /10 MB or less/],
  [await plainPng(20_000, 2), /megapixels/],
  [png.subarray(0, png.length - 40), /damaged/],
];

const fetchImage = async (link) => sharp(Buffer.from(await (await fetch(link)).arrayBuffer())).metadata();

test('a photo is turned upright, made smaller and stripped of its position', async () => {
  const { body } = await upload(organizer, sideways);
  const { width, height, exif, format } = await fetchImage(body.url);
  assert.deepEqual([width, height, exif, format], [1067, 1600, undefined, 'jpeg']);
  const { imageUrls, thumbnailUrl } = await organizer.patch(`/orgs/${organizer.org.id}`, {
    imageUrls: [body.url],
  });
  assert.deepEqual([imageUrls, (await fetchImage(thumbnailUrl)).width], [[body.url], 168]);
});

test('an upload is judged by its bytes, up to exactly 10 MB', async () => {
  assert.equal((await upload(organizer, Buffer.concat([png], MAX_IMAGE_BYTES), 'notes.txt')).status, 201);
  for (const [bytes, message] of refusals) await assertInvalid(upload(organizer, bytes), 'file', message);
  await assertInvalid(organizer.attempt('POST', '/media', {}), 'file');
});

test("a profile cannot hold someone else's upload", async () => {
  const { body } = await upload(await signUp(url), png);
  await assertInvalid(
    organizer.attempt('PATCH', `/orgs/${organizer.org.id}`, { imageUrls: [body.url] }),
    'imageUrls.0',
  );
});

test('old uploads that no profile holds are deleted', async () => {
  const [kept, stray] = [(await upload(organizer, png)).body.url, (await upload(organizer, png)).body.url];
  await organizer.patch(`/orgs/${organizer.org.id}`, { imageUrls: [kept] });
  await sql`update images set created_at = now() - interval '3 days'`.execute(db);
  await deleteUnusedImages(context);
  assert.deepEqual([(await fetch(kept)).status, (await fetch(stray)).status], [200, 404]);
});
