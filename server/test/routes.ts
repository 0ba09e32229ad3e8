import { OpenAPIGenerator } from '@orpc/openapi';
import { ZodToJsonSchemaConverter } from '@orpc/zod/zod4';
import { contract } from '@surf/core/contract';

interface Schema {
  type?: string;
  format?: string;
  const?: unknown;
  enum?: unknown[];
  anyOf?: Schema[];
  oneOf?: Schema[];
  items?: Schema;
  properties?: Record<string, Schema>;
  required?: string[];
  minimum?: number;
  maximum?: number;
}

interface Operation {
  operationId: string;
  parameters?: { name: string; schema: Schema; required?: boolean }[];
  requestBody?: { content: Record<string, { schema: Schema }> };
}

/** One route of the contract. `input` describes its path, query and body fields together. */
export interface Route {
  name: string;
  method: string;
  path: string;
  input: Schema;
}

export async function listRoutes(): Promise<Route[]> {
  const { paths } = await new OpenAPIGenerator({
    schemaConverters: [new ZodToJsonSchemaConverter()],
  }).generate(contract);
  return Object.entries(paths as Record<string, Record<string, Operation>>).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, { operationId, parameters = [], requestBody }]) => {
      const body = Object.values(requestBody?.content ?? {})[0]?.schema;
      const properties = {
        ...body?.properties,
        ...Object.fromEntries(parameters.map(({ name, schema }) => [name, schema])),
      };
      const required = [
        ...(body?.required ?? []),
        ...parameters.filter((parameter) => parameter.required).map(({ name }) => name),
      ];
      return {
        name: operationId,
        method: method.toUpperCase(),
        path,
        input: { type: 'object', properties, required },
      };
    }),
  );
}

/** Sends any input at all to a route, without the typed client's checks. */
export function callRoute(
  serverUrl: string,
  route: Route,
  input: Record<string, unknown>,
  token?: string,
): Promise<Response> {
  const text = (value: unknown): string =>
    (typeof value === 'string' ? value : String(JSON.stringify(value))).toWellFormed();
  const fields = Object.entries(input).filter(([name]) => !route.path.includes(`{${name}}`));
  const path = route.path.replace(/\{(\w+)\}/g, (_match, name: string) =>
    encodeURIComponent(text(input[name])),
  );
  const inQuery = route.method === 'GET';
  const query = inQuery
    ? `?${new URLSearchParams(fields.map(([name, value]) => [name, text(value)])).toString()}`
    : '';
  return fetch(`${serverUrl}/api${path}${query}`, {
    method: route.method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(!inQuery && { 'content-type': 'application/json' }),
    },
    body: inQuery ? undefined : JSON.stringify(Object.fromEntries(fields)),
  });
}
