import type { IncomingMessage, Server, ServerResponse } from 'node:http';
import { checked } from '@barrel/domain/values/invalid';
import compress from '@fastify/compress';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import Fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Settings } from '../settings';
import { notFound, sendError } from './errors';
import { describeRoutes } from './openapi';

export type App = FastifyInstance<
  Server,
  IncomingMessage,
  ServerResponse,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export const MAX_JSON_BYTES = 2 * 1024 * 1024;

/** Longer than the app waits for a reply, so that only a dead connection meets it. */
const IDLE_TIMEOUT_MS = 120_000;

/** A server with what every route shares: validation, errors, limits, logs and headers. */
export async function createApp(settings: Settings, logTo?: NodeJS.WritableStream): Promise<App> {
  const app = Fastify({
    bodyLimit: MAX_JSON_BYTES,
    trustProxy: settings.trustProxy,
    // A slow chunk may take any time while it makes progress, so only silence ends a request.
    requestTimeout: 0,
    connectionTimeout: IDLE_TIMEOUT_MS,
    frameworkErrors: sendError,
    logger: {
      level: settings.logLevel,
      stream: logTo,
      // Paths and queries hold share tokens and signatures: log the route's pattern instead.
      serializers: { req: ({ method, routeOptions }) => ({ method, url: routeOptions.url }) },
    },
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler<z.ZodType>(({ schema }) => (data) => {
    try {
      return { value: checked(schema, data) };
    } catch (error) {
      return { error: error as Error };
    }
  });
  // Parsing a reply drops every field that its schema does not name.
  app.setSerializerCompiler<z.ZodType>(
    ({ schema }) =>
      (data) =>
        JSON.stringify(schema.parse(data)),
  );
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) => sendError(notFound('route'), request, reply));

  // Many clients send `Content-Type: application/json` on requests that have no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => (body === '' ? done(null) : parseJson(request, body, done)),
  );

  await app.register(helmet, {
    // HTTPS is the proxy's job, and `npm run phone` serves plain HTTP on the local network.
    strictTransportSecurity: false,
    crossOriginResourcePolicy: false,
    contentSecurityPolicy: {
      directives: {
        upgradeInsecureRequests: null,
        fontSrc: ["'self'", 'data:'],
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', 'blob:'],
        mediaSrc: ["'self'", 'data:', 'blob:'],
        connectSrc: ["'self'", 'data:', 'blob:'],
        workerSrc: ["'self'", 'blob:'],
      },
    },
  });
  if (settings.corsOrigins.length > 0) {
    await app.register(cors, {
      origin: settings.corsOrigins,
      methods: ['GET', 'HEAD', 'POST', 'PUT', 'DELETE'],
      exposedHeaders: ['retry-after'],
      maxAge: 86_400,
    });
  }
  await app.register(compress, { globalDecompression: false, encodings: ['gzip'] });
  await app.register(rateLimit, { global: false });
  await describeRoutes(app);

  app.get(
    '/health',
    {
      config: { public: true },
      logLevel: 'warn',
      schema: { summary: 'Is the server up?', response: { 200: z.object({ ok: z.boolean() }) } },
    },
    () => ({ ok: true }),
  );
  return app;
}
