import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { APP_NAME, isId, linkPath, TARGET_TYPES, targetPath, type Target } from '@goodround/contract';
import compression from 'compression';
import express, { Router, type RequestHandler } from 'express';
import { Refusal } from '../config/refusal';
import { PROJECT_ROOT } from '../config/settings';
import { readSharedItem, type SharedItem } from '../controllers/sharedItems';
import { contextOf } from '../middlewares/guards';
import type { Context } from '../services/context';
import { html, page, type Markup } from './html';

const WEB_BUILD = path.join(PROJECT_ROOT, 'dist/web');
const SHELL = path.join(WEB_BUILD, 'index.html');
const ICON_PATH = '/icon.png';

/** The web build's page under that title, or a plain page where there is no build. */
function appPage(title: string, text: string, head: Markup = html``): string {
  if (!existsSync(SHELL)) return page(title, html`<p>${text}</p>`, head);
  const titled = html`<title>${title}</title>${head}`;
  return readFileSync(SHELL, 'utf8').replace(/<title>.*?<\/title>/s, () => titled.text);
}

function previewTags({ publicUrl }: Context, target: Target, preview: SharedItem): Markup {
  const tags = {
    site_name: APP_NAME,
    type: 'website',
    url: publicUrl + targetPath(target),
    title: preview.title,
    description: [...preview.description].slice(0, 200).join(''),
    image: preview.imageUrl ?? publicUrl + ICON_PATH,
  };
  return html`${Object.entries(tags).map(([name, content]) => html`<meta property="og:${name}" content="${content}" />`)}`;
}

function sharedLink(targetType: Target['targetType']): RequestHandler {
  return async (req, res) => {
    const context = contextOf(req);
    const target = { targetType, targetId: String(req.params.id) };
    const preview = isId(target.targetId) && (await readSharedItem(context, target).catch(hiddenFromGuests));
    if (preview) res.send(appPage(preview.title, preview.description, previewTags(context, target, preview)));
    // The app still loads, as the visitor may be the draft's owner.
    else res.status(404).send(appPage(APP_NAME, 'We could not find that page.'));
  };
}

function hiddenFromGuests(error: unknown): false {
  if (error instanceof Refusal) return false;
  throw error;
}

// A session is kept for each origin, so one begun on localhost would be lost on a link to 127.0.0.1.
const toPublicOrigin: RequestHandler = (req, res, next) => {
  const { publicUrl } = contextOf(req);
  const strayed =
    req.get('sec-fetch-dest') === 'document' &&
    `http://${req.host}` === publicUrl.replace('127.0.0.1', 'localhost');
  if (strayed && req.hostname !== new URL(publicUrl).hostname) res.redirect(publicUrl + req.originalUrl);
  else next();
};

export const webApp = Router()
  .use(toPublicOrigin, compression())
  .use(
    '/_expo',
    express.static(path.join(WEB_BUILD, '_expo'), { immutable: true, maxAge: '1y', fallthrough: false }),
  )
  .use(express.static(WEB_BUILD, { index: false, redirect: false }))
  .get(ICON_PATH, (_req, res) => res.sendFile('assets/icon.png', { root: PROJECT_ROOT }));

for (const targetType of TARGET_TYPES) webApp.get(linkPath(targetType, ':id'), sharedLink(targetType));

// Any other path without a file ending is one of the app's screens.
webApp.get(/^(?!\/demo\b)[^.]*$/, (_req, res) => {
  res.send(appPage(APP_NAME, 'The API is running. Run "npm start" to build and serve the web app too.'));
});
