import { randomUUID } from 'node:crypto';
import {
  LINKS,
  kindOf,
  type AnyRecord,
  type Fields,
  type KindName,
  type RecordOf,
} from '@barrel/domain/records/registry';
import { day, id, instant } from '@barrel/domain/values/fields';
import { z } from 'zod';
import type { Context } from '../../context';
import type { App } from '../../http/app';
import { conflict, gone, notFound } from '../../http/errors';
import { pageOf, pageQuery } from '../../http/paging';
import { idParams } from '../../http/params';
import { applyEdit } from './apply-edit';
import type { RecordFilter } from './service';

type Verb = 'list' | 'read' | 'create' | 'update' | 'delete';

export interface CollectionOptions<K extends KindName> {
  /** Fields that replies carry beside the stored ones, such as signed URLs. */
  extra?: { shape: z.ZodRawShape; of: (record: RecordOf<K>, ownerId: string) => Fields };
  /** Routes that the feature registers itself. */
  except?: Verb[];
}

export interface Collection<K extends KindName> {
  /** The reply schema of one record, and the function that fills it. */
  schema: z.ZodType<Fields>;
  present: (record: RecordOf<K>, ownerId: string) => Fields;
}

function listQuery(kind: KindName): z.ZodType<RecordFilter> {
  const { datedBy, fields } = kindOf(kind);
  return z.object({
    ...pageQuery,
    ...Object.fromEntries(LINKS[kind].map(({ field }) => [field, id.optional()])),
    ...(datedBy && { from: day.optional(), to: day.optional() }),
    ...('trashed' in fields.shape && { trashed: z.stringbool().optional() }),
  }) as z.ZodType<RecordFilter>;
}

/** The five routes of a kind of record. They write through the same code as sync. */
export function collectionRoutes<K extends KindName>(
  app: App,
  { records }: Context,
  kind: K,
  { extra, except = [] }: CollectionOptions<K> = {},
): Collection<K> {
  const { path, label, fields, owned, mode } = kindOf(kind);
  const offers = (verb: Verb): boolean =>
    !except.includes(verb) && !(mode === 'single' && (verb === 'create' || verb === 'delete'));
  const ownerField = kind === 'horse' ? 'ownerId' : 'userId';
  const schema: z.ZodType<Fields> = z.object({
    id: z.string(),
    [ownerField]: z.string(),
    ...fields.shape,
    ...owned.shape,
    ...extra?.shape,
    createdAt: z.string(),
    updatedAt: z.string(),
  });
  const present = (record: RecordOf<K> | AnyRecord, ownerId: string): Fields => ({
    ...record,
    [ownerField]: ownerId,
    ...extra?.of(record as RecordOf<K>, ownerId),
  });
  const describe = (summary: string): object => ({ summary, tags: [path.slice(1)] });
  const one = { params: idParams(label), response: { 200: schema } };

  if (offers('list')) {
    const route = { querystring: listQuery(kind), response: { 200: pageOf(schema) } };
    app.get(path, { schema: { ...describe('List, newest first'), ...route } }, async (request) => {
      const page = await records.list(request.riderId, kind, request.query);
      return { ...page, items: page.items.map((record) => present(record, request.riderId)) };
    });
  }

  if (offers('read')) {
    app.get(`${path}/:id`, { schema: { ...describe('Read one'), ...one } }, async (request) => {
      const record = await records.get(request.riderId, kind, request.params.id);
      if (!record || ('trashed' in record && record.trashed)) throw notFound(label);
      return present(record, request.riderId);
    });
  }

  if (offers('create')) {
    const body = fields.safeExtend({ id: id.optional() }) as z.ZodType<Fields & { id?: string }>;
    const route = { body, response: { 200: schema, 201: schema } };
    const summary = 'Create; a repeat of the same id is 200 and changes nothing';
    app.post(path, { schema: { ...describe(summary), ...route } }, async (request, reply) => {
      const { id: recordId = randomUUID(), ...given } = request.body;
      const { outcome, record } = await records.transact(request.riderId, (writer) =>
        applyEdit(writer, { kind, id: recordId, baseUpdatedAt: null, fields: given }),
      );
      if (!record || (outcome === 'stale' && record.trashed)) throw gone(label);
      return reply.code(outcome === 'applied' ? 201 : 200).send(present(record, request.riderId));
    });
  }

  if (offers('update')) {
    const body = fields.safeExtend({ updatedAt: instant }) as z.ZodType<Fields>;
    const summary = 'Replace; 409 if it has changed since updatedAt';
    app.put(`${path}/:id`, { schema: { ...describe(summary), ...one, body } }, (request) =>
      records.transact(request.riderId, async (writer) => {
        const { updatedAt, ...given } = request.body;
        const baseUpdatedAt = updatedAt as string;
        const edit = { kind, id: request.params.id, baseUpdatedAt, fields: given };
        if (!(await writer.get(kind, edit.id))) throw notFound(label);
        const { outcome, record } = await applyEdit(writer, edit);
        const current = present(record as AnyRecord, request.riderId);
        if (outcome === 'stale') throw conflict(current);
        return current;
      }),
    );
  }

  if (offers('delete')) {
    const route = { params: one.params, response: { 204: z.undefined() } };
    app.delete(
      `${path}/:id`,
      { schema: { ...describe('Delete'), ...route } },
      async (request, reply) => {
        await records.transact(request.riderId, async (writer) => {
          const row = await writer.row(kind, request.params.id);
          if (!row) throw notFound(label);
          if (row.record) await writer.write(kind, request.params.id, row, null, {});
        });
        return reply.code(204).send();
      },
    );
  }

  return { schema, present };
}
