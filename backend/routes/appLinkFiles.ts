import { APP_ID, LINK_PATHS } from '@goodround/contract';
import { Router } from 'express';
import { forAnyone } from '../middlewares/guards';

// These tell the phones to open our links in the app. Each is empty until its setting names the signed build.
export const appLinkFiles = Router()
  .get(
    '/.well-known/apple-app-site-association',
    forAnyone({}, ({ context: { settings } }) => {
      const components = Object.values(LINK_PATHS).map((path) => ({ '/': `/${path.replace(':id', '*')}` }));
      const teamId = settings.APPLE_TEAM_ID;
      return { applinks: { details: teamId ? [{ appIDs: [`${teamId}.${APP_ID}`], components }] : [] } };
    }),
  )
  .get(
    '/.well-known/assetlinks.json',
    forAnyone({}, ({ context: { settings } }) => {
      const fingerprints = settings.ANDROID_CERT_SHA256?.split(/\s*,\s*/);
      const target = {
        namespace: 'android_app',
        package_name: APP_ID,
        sha256_cert_fingerprints: fingerprints,
      };
      return fingerprints ? [{ relation: ['delegate_permission/common.handle_all_urls'], target }] : [];
    }),
  );
