import path from 'node:path';

/** A file in the folder of real public data, which is not part of the project. */
export function publicData(file) {
  if (!process.env.PUBLIC_DATA_DIR) throw new Error('Set PUBLIC_DATA_DIR to the folder of public data');
  return path.resolve(process.env.PUBLIC_DATA_DIR, file);
}
