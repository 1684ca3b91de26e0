import { Router } from 'express';
import type { Settings } from '../settings';

/** The files by which iOS and Android tie the phone app's links and passkeys to this domain. */
export function appLinksRouter({ iosAppId, androidPackage, androidCertificates }: Settings): Router {
  const apps = iosAppId ? [iosAppId] : [];
  const apple = {
    applinks: {
      details: apps.map((app) => ({ appIDs: [app], components: [{ '/': '/s' }, { '/': '/v/*' }] })),
    },
    webcredentials: { apps },
  };
  const android = (androidPackage ? [androidPackage] : []).map((name) => ({
    relation: ['delegate_permission/common.handle_all_urls', 'delegate_permission/common.get_login_creds'],
    target: { namespace: 'android_app', package_name: name, sha256_cert_fingerprints: androidCertificates },
  }));
  return Router()
    .get('/apple-app-site-association', (_request, response) => void response.json(apple))
    .get('/assetlinks.json', (_request, response) => void response.json(android));
}
