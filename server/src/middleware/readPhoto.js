import { EXPERIENCE_LIMITS, PHOTO_TOO_LARGE } from '@local-experiences/domain';
import multer from 'multer';
import { ApiError, invalid } from '../errors.js';

const FORM_OVERHEAD_BYTES = 100_000;

const readForm = multer({
  limits: { fileSize: EXPERIENCE_LIMITS.photoBytes + 1, files: 1, fields: 10, fieldSize: 1000 },
}).single('photo');

const tooLarge = () => new ApiError(413, 'TOO_LARGE', PHOTO_TOO_LARGE, { photo: PHOTO_TOO_LARGE });

/** Sets `req.file` from the multipart field `photo`. */
export function readPhoto(req, res, next) {
  if (req.headers['content-length'] > EXPERIENCE_LIMITS.photoBytes + FORM_OVERHEAD_BYTES)
    return next(tooLarge());
  readForm(req, res, (error) => {
    if (error?.code === 'LIMIT_FILE_SIZE') return next(tooLarge());
    next(
      error || !req.file
        ? invalid({ photo: 'Send one whole file, in a multipart field named "photo"' })
        : undefined,
    );
  });
}
