import { MEDIA_VARIANTS } from '@barrel/domain/upload/media-url';
import { z } from 'zod';
import type { App } from '../../http/app';
import { MEDIA_ROUTE, sendFile } from './send-file';
import type { MediaServices } from './services';

const CACHE_CONTROL = 'private, max-age=604800';

/** Public, since a browser's player cannot send a token: the signature is the permission. */
export function signedRoute(app: App, services: MediaServices): void {
  app.route({
    ...MEDIA_ROUTE,
    url: '/media/:ownerId/:id/:variant',
    config: { public: true },
    schema: {
      summary:
        'A file, by the signed URL in its record. Answers Range; add download=NAME to save it',
      tags: ['media'],
      params: z.object({ ownerId: z.string(), id: z.string(), variant: z.enum(MEDIA_VARIANTS) }),
      querystring: z.object({
        expires: z.coerce.number().catch(0),
        signature: z.string().catch(''),
        download: z.string().max(200).optional(),
      }),
    },
    handler: (request, reply) => {
      const { expires, signature, download: saveAs } = request.query;
      services.signer.verify(request.params, expires, signature);
      const options = { cacheControl: CACHE_CONTROL, saveAs };
      return sendFile(services, request, reply, request.params, options);
    },
  });
}
