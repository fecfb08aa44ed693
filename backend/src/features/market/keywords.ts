import { sql, type RawBuilder, type SqlBool } from 'kysely';

/** Longer words are indexed by their start alone. */
const INDEXED_LETTERS = 24;

/**
 * Splits text into words and single signs, so that `%` or `'` can be searched for like any word.
 * Case and accents are folded here, because SQLite and PostgreSQL would each do it differently.
 */
export function tokensOf(text: string): string[] {
  const folded = text
    .replace(/[‘’ʼ´]/g, "'")
    .replace(/[“”]/g, '"')
    .normalize('NFKD')
    .toUpperCase()
    .toLowerCase()
    .replaceAll('ς', 'σ')
    .replace(/\p{M}/gu, '');
  return folded.match(/[\p{L}\p{N}]+|[\p{P}\p{S}]/gu) ?? [];
}

/** The form in which text is stored for searching: a space before every token. */
export const spaced = (tokens: string[]): string => tokens.map((token) => ` ${token}`).join('');

export const indexedWord = (token: string): string => [...token].slice(0, INDEXED_LETTERS).join('');

/** Each keyword as its tokens. A comma or full stop that only ends a keyword is no part of it. */
export function keywordsOf(typed: string): string[][] {
  return typed
    .split(/\s+|(?<=\p{L}),/u)
    .map((keyword) => tokensOf(keyword.replace(/(?<=[^.,])[.,]+$/, '')))
    .filter((tokens) => tokens.length > 0);
}

/** Whether a `spaced` column has each keyword's tokens in a row. The last may be unfinished. */
export function holdsAll(column: string, keywords: string[][]): RawBuilder<SqlBool> {
  const tests = keywords.map((tokens) => {
    const pattern = `%${spaced(tokens).replace(/[!%_]/g, '!$&')}%`;
    return sql`${sql.ref(column)} like ${pattern} escape '!'`;
  });
  return sql<SqlBool>`${sql.join(tests, sql` and `)}`;
}
