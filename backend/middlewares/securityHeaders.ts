import { APP_SCHEME } from '@goodround/contract';
import type { RequestHandler } from 'express';
import helmet from 'helmet';

export function securityHeaders(publicUrl: string): RequestHandler {
  return helmet({
    contentSecurityPolicy: {
      directives: {
        // The QR scanner is WebAssembly, and a picked image is a blob until it is uploaded.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        imgSrc: ["'self'", 'data:', 'blob:', publicUrl],
        connectSrc: ["'self'", 'data:', 'blob:'],
        styleSrc: ["'self'", "'unsafe-inline'"],
        fontSrc: ["'self'", 'data:'],
        frameSrc: ['https://www.youtube-nocookie.com'],
        formAction: ["'self'", publicUrl, `${APP_SCHEME}:`],
        upgradeInsecureRequests: publicUrl.startsWith('https:') ? [] : null,
      },
    },
    // YouTube refuses to play in a frame that sends no referrer.
    referrerPolicy: { policy: 'strict-origin-when-cross-origin' },
  });
}

/** All that JSON needs, at less cost than the pages' set. */
export const apiHeaders: RequestHandler = (_req, res, next) => {
  res.setHeader('Cache-Control', 'no-store').setHeader('X-Content-Type-Options', 'nosniff');
  next();
};
