import { z } from 'zod';

export type LinkField = 'horseId' | 'runId' | 'arenaId' | 'rigId';

/** What happens to a record when the one it links to is deleted. */
export type OnDelete = 'delete' | 'unlink' | 'trash';

type Output<Shape extends z.ZodRawShape> = z.output<z.ZodObject<Shape>>;

export interface KindOptions<Fields extends z.ZodRawShape, Owned extends z.ZodRawShape> {
  /** The collection's route. */
  path: string;
  /** What a rider calls one. */
  label: string;
  /** What a rider may set. */
  fields: Fields;
  /** What only the server sets. Each has a default, which a new record starts with. */
  owned?: Owned;
  links?: Partial<Record<LinkField, OnDelete>>;
  /** The day or instant that lists sort by, newest first, and that `from` and `to` filter. */
  datedBy?: keyof Fields & string;
  /**
   * `single`: one per rider, under the rider's id, never created or deleted by a client.
   * `mirror`: the phone's read-only copy of something in the shared catalog.
   */
  mode?: 'single' | 'mirror';
  /** A rule across fields. Gives the field at fault and the reason. */
  check?: (fields: Output<Fields>) => [field: string, reason: string] | undefined;
}

export interface Kind<Fields extends z.ZodRawShape, Owned extends z.ZodRawShape> extends Pick<
  KindOptions<Fields, Owned>,
  'path' | 'label' | 'mode'
> {
  fields: z.ZodObject<Fields>;
  owned: z.ZodObject<Owned>;
  links: Partial<Record<LinkField, OnDelete>>;
  datedBy?: string;
}

/** A kind's routes, sync, validation and OpenAPI entry all follow from its declaration. */
export function declareKind<
  Fields extends z.ZodRawShape,
  Owned extends z.ZodRawShape = Record<never, never>,
>({ check, ...options }: KindOptions<Fields, Owned>): Kind<Fields, Owned> {
  const fields = z.object(options.fields).superRefine((value, context) => {
    const fault = check?.(value);
    if (fault) context.addIssue({ code: 'custom', path: [fault[0]], message: fault[1] });
  });
  return { ...options, fields, owned: z.object(options.owned), links: options.links ?? {} };
}
