import { refuse } from '@handfast/core/errors';
import compression from 'compression';
import cors from 'cors';
import express, { type Express } from 'express';
import type { Context } from '../context';
import { apiRouter } from './api';
import { appLinksRouter } from './app-links';
import { createPagesRouter, redirectUnknownPage } from './pages';
import { neverCache, securityHeaders } from './response-headers';
import { sendRefusal } from './error-handler';
import { logRequests } from './request-log';

export function createApp(context: Context): Express {
  const { settings, appOrigins } = context;
  return express()
    .set('trust proxy', settings.trustProxy)
    .set('etag', false)
    .use(logRequests(context.logger))
    .use(securityHeaders(settings.publicUrl))
    .use(
      cors({
        origin: appOrigins.length > 0 && appOrigins,
        exposedHeaders: ['Content-Disposition'],
        maxAge: 600,
      }),
    )
    .use(compression({ threshold: '8kb' }))
    .use(createPagesRouter(context))
    .use('/.well-known', appLinksRouter(settings))
    .use(neverCache)
    .use(apiRouter(context))
    .use(redirectUnknownPage)
    .use(() => refuse('not_found'))
    .use(sendRefusal);
}
