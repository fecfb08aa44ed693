import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import manifest from '../../../package.json' with { type: 'json' };
import type { App } from './app';
import { errorReply } from './errors';

/** Serves `/openapi.json`, made from the schemas that validate each route. */
export async function describeRoutes(app: App): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Barrel Racing Record', version: manifest.version },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: (route) =>
      jsonSchemaTransform({
        ...route,
        schema: {
          ...route.schema,
          security: route.route.config?.public ? [] : [{ bearer: [] }],
          response: { ...(route.schema?.response as object), default: errorReply },
        },
      }),
  });
  app.get(
    '/openapi.json',
    { config: { public: true }, schema: { summary: 'This description' } },
    () => app.swagger(),
  );
}
