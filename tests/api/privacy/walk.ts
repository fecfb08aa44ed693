import { randomUUID } from 'node:crypto';
import { apiClient, signUp } from '../../support/server';
import type { FirstRider, Target } from './first-rider';
import { sample, type JsonSchema } from './sample';

interface Operation {
  security?: unknown[];
  parameters?: { name: string; in: string; required?: boolean; schema: JsonSchema }[];
  requestBody?: { content: Record<string, { schema: JsonSchema }> };
}

export interface Route extends Operation {
  method: string;
  path: string;
}

export async function routesOf(url: string): Promise<Route[]> {
  const { paths } = await apiClient(url).ok('GET', '/openapi.json');
  return Object.entries(paths as Record<string, Record<string, Operation>>).flatMap(
    ([path, operations]) =>
      Object.entries(operations).map(([verb, rest]) => ({
        ...rest,
        path,
        method: verb.toUpperCase(),
      })),
  );
}

/** The requests by which a route could reach one of the first rider's things. */
function requestsFor(route: Route, { kind, id, updatedAt }: Target, first: FirstRider) {
  const stamps = updatedAt && { updatedAt, baseUpdatedAt: updatedAt };
  const named: Record<string, unknown> = { ...first.links, ...stamps, id, fields: null };
  const filling = { text: 'intruder', named, photoRef: first.photoRef };
  const schema = route.requestBody?.content['application/json']?.schema;
  const body = schema && JSON.stringify(sample(schema, filling));
  const parameters = route.parameters ?? [];

  let paths = [route.path];
  for (const { name, schema } of parameters.filter((each) => each.in === 'path')) {
    const values = schema.enum ?? [named[name] ?? id];
    paths = paths.flatMap((path) => values.map((value) => path.replace(`{${name}}`, `${value}`)));
  }
  const query = parameters.filter((each) => each.in === 'query');
  const pairOf = ({ name, schema }: (typeof query)[number]) =>
    `${name}=${named[name] ?? sample(schema, { ...filling, text: first.secrets[0] })}`;
  const needed = query.filter(({ required }) => required).map(pairOf);
  const searches = [needed, ...query.map((one) => [...needed, one.required ? '' : pairOf(one)])];
  // A sync edit names its kind. Other bodies that have a `kind` mean something else by it.
  const sent = body && JSON.parse(body.replace('"kind":"user"', `"kind":"${kind}"`));
  return paths.flatMap((path) =>
    searches.map((pairs) => ({ url: `${path}?${pairs.filter(Boolean).join('&')}`, body: sent })),
  );
}

/**
 * Calls the routes as nobody and as a second rider, aimed at each of the first rider's things.
 * Gives what it found wrong. Whether anything was changed is for the caller to compare.
 */
export async function walk(url: string, routes: Route[], first: FirstRider) {
  const account = await signUp(url);
  let stranger = apiClient(url, account.token);
  const findings = new Set<string>();
  const made = new Set<string>();
  const unknown = { kind: 'horse', id: randomUUID(), updatedAt: new Date().toISOString() };
  // Routes with an id in the path go first, before the stranger has records under the same ids.
  const byId = ({ path }: Route) => path.includes('{');
  const ordered = [...routes.filter(byId), ...routes.filter((route) => !byId(route))];

  for (const route of ordered) {
    const name = `${route.method} ${route.path}`;
    const open = route.security?.length === 0;
    const answers = new Map<Target, string>();
    for (const target of [unknown, ...first.targets]) {
      for (const request of requestsFor(route, target, first)) {
        const key = route.method + JSON.stringify(request);
        if (made.has(key)) continue;
        made.add(key);
        const call = (caller: typeof stranger) =>
          caller.send(route.method, request.url, request.body);
        const replies = [await call(stranger)];
        if (replies[0]?.status === 401 && !open) {
          // One of the routes signs her out.
          stranger = apiClient(url, (await stranger.create('/auth/login', account)).token);
          replies[0] = await call(stranger);
        }
        if (open || target === unknown) replies.push(await call(apiClient(url)));
        if (!open && replies[1] && replies[1].status !== 401)
          findings.add(`${name} needs no token`);

        for (const { status, text, headers } of replies) {
          const isMedia = /^(image|video)\//.test(headers.get('content-type') ?? '');
          const leaks = isMedia || first.secrets.some((secret) => text.includes(secret));
          if (leaks) findings.add(`${name} shows something private`);
          if (status >= 500 && status !== 503) findings.add(`${name} fails with ${status}`);
        }
        answers.set(target, `${answers.get(target)} ${replies[0]?.status}`);
      }
      const differs = answers.has(target) && answers.get(target) !== answers.get(unknown);
      if (byId(route) && differs) findings.add(`${name} tells her ${target.kind} from no record`);
    }
  }
  return { findings: [...findings], requests: made.size };
}
