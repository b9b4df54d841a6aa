import { MAX_IMAGE_BYTES } from '@goodround/contract';
import type { Request, RequestHandler } from 'express';
import multer, { MulterError } from 'multer';
import { invalid } from '../config/refusal';

const ONE_FILE = 'Send one image, as the multipart field "file"';
const TOO_LARGE = `The image must be ${MAX_IMAGE_BYTES / 2 ** 20} MB or less`;

const parse = multer({ limits: { fileSize: MAX_IMAGE_BYTES, files: 1, fields: 5, fieldSize: 1000 } }).single(
  'file',
);

export const readUpload: RequestHandler = (req, res, next) => {
  parse(req, res, (error: unknown) => {
    if (!error) return next();
    next(
      invalid({
        file: error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE' ? TOO_LARGE : ONE_FILE,
      }),
    );
  });
};

export function uploadedBytes(req: Request): Buffer {
  if (!req.file) throw invalid({ file: ONE_FILE });
  return req.file.buffer;
}
