import { randomUUID } from 'node:crypto';

export interface JsonSchema {
  type?: string | string[];
  format?: string;
  pattern?: string;
  enum?: unknown[];
  const?: unknown;
  default?: unknown;
  minimum?: number;
  anyOf?: JsonSchema[];
  items?: JsonSchema;
  properties?: Record<string, JsonSchema>;
}

export interface Filling {
  /** Goes in every field of free text. */
  text: string;
  /** Values for fields of these names, at any depth. */
  named: Record<string, unknown>;
  photoRef: string;
}

function sampleText(schema: JsonSchema, filling: Filling) {
  if (schema.format === 'uuid') return randomUUID();
  if (schema.format === 'date') return '2026-05-02';
  if (schema.format === 'date-time') return '2026-05-02T12:00:00.000Z';
  if (schema.pattern?.includes('photos')) return filling.photoRef;
  // A default that is not blank, such as a time zone, marks text with rules of its own.
  return schema.default || filling.text;
}

/** A valid value for a schema, with every optional part filled in. */
export function sample(schema: JsonSchema, filling: Filling): unknown {
  if (schema.anyOf) return sample({ default: schema.default, ...schema.anyOf[0] }, filling);
  if (schema.enum) return schema.enum[0];
  if ('const' in schema) return schema.const;
  switch ([schema.type].flat()[0]) {
    case 'object':
      return Object.fromEntries(
        Object.entries(schema.properties ?? {}).map(([name, field]) => [
          name,
          name in filling.named ? filling.named[name] : sample(field, filling),
        ]),
      );
    case 'array':
      return [sample(schema.items ?? {}, filling)];
    case 'boolean':
      return schema.default ?? false;
    case 'integer':
    case 'number':
      return Math.max(schema.minimum ?? 1, 1);
    default:
      return sampleText(schema, filling);
  }
}
