import path from 'node:path';
import fastifyStatic from '@fastify/static';
import type { App } from './app';
import { notFound } from './errors';

const HASHED_NAME = /[.-][0-9a-f]{32}\./;

/** Serves the app's web build under `/app/`, where its pages never collide with the API. */
export async function serveWebApp(app: App, root: string): Promise<void> {
  await app.register(fastifyStatic, {
    root,
    serve: false,
    preCompressed: true,
    cacheControl: false,
  });
  const options = { config: { public: true }, schema: { hide: true } };
  for (const start of ['/', '/app']) app.get(start, options, (_, reply) => reply.redirect('/app/'));

  app.get<{ Params: { '*': string } }>('/app/*', options, (request, reply) => {
    const name = request.params['*'];
    if (name.includes('..')) throw notFound('page');
    // A path with no extension is one of the app's own screens.
    const file = path.extname(name) ? name : 'index.html';
    const caching = HASHED_NAME.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache';
    return reply.header('cache-control', caching).sendFile(file);
  });
}
