import { join } from 'node:path';
import { Router, static as serveFiles, type NextFunction, type Request, type Response } from 'express';
import servePrecompressed from 'express-static-gzip';
import type { Services } from '../context';
import { LOGO_PATH, renderLogoPng } from '../messages/logo';

const PAGES: Record<string, string[]> = {
  '/index.html': ['/'],
  '/sign.html': ['/s', '/guest'],
  '/verify.html': ['/v{/:code}'],
  '/notices.html': ['/help', '/terms', '/privacy'],
};

/** For files named by their content. */
const IMMUTABLE_CACHE_OPTIONS = { maxAge: '1y', immutable: true };

/** The guest pages and the app's browser build. None holds anything private: that comes from the API. */
export function createPagesRouter({ paths, appOrigins: [appOrigin] }: Services): Router {
  const router = Router();
  const servePage = servePrecompressed(paths.web, {
    enableBrotli: true,
    orderPreference: ['br'],
    index: false,
  });
  for (const [file, routes] of Object.entries(PAGES)) {
    router.get(routes, (request, response, next) => {
      request.url = file;
      servePage(request, response, next);
    });
  }
  router.use(
    '/assets',
    servePrecompressed(join(paths.web, 'assets'), {
      enableBrotli: true,
      orderPreference: ['br'],
      index: false,
      serveStatic: IMMUTABLE_CACHE_OPTIONS,
    }),
  );

  router.get('/verify', (_request, response) => response.redirect('/v'));
  if (appOrigin) router.use('/app', (request, response) => response.redirect(appOrigin + request.url));
  for (const folder of ['_expo', 'assets'])
    router.use(`/app/${folder}`, serveFiles(join(paths.app, folder), IMMUTABLE_CACHE_OPTIONS));
  router.use('/app', serveFiles(paths.app, { index: false, redirect: false }));
  // Any address in the app that is not a file's is one of its screens.
  router.get(/^\/app(\/[^.]*)?$/, (_request, response) =>
    response.sendFile('index.html', { root: paths.app }),
  );

  router.get(LOGO_PATH, async (_request, response) => {
    response.set({
      'Cross-Origin-Resource-Policy': 'cross-origin',
      'Cache-Control': 'public, max-age=604800',
    });
    response.type('png').send(await renderLogoPng());
  });
  return router;
}

/** Redirects a browser from an unknown address to the home page. API clients get the JSON 404. */
export function redirectUnknownPage(request: Request, response: Response, next: NextFunction): void {
  const prefersHtml = request.method === 'GET' && request.accepts(['json', 'html']) === 'html';
  if (prefersHtml && request.originalUrl !== '/') response.redirect('/');
  else next();
}
