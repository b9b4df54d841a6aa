import sharp from 'sharp';

export const plainPicture = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: '#7aa874' } });

export const plainPng = (width = 9, height = 9) => plainPicture(width, height).png().toBuffer();

/** Gives `{status, body}`. */
export function upload(person, bytes, name = 'photo.jpg') {
  const form = new FormData();
  form.append('file', new Blob([bytes], { type: 'image/jpeg' }), name);
  return person.attempt('POST', '/media', form);
}
