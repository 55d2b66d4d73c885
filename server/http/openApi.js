import { VERSION } from '../settings.js';

const PATH_PARAMETER = /:(\w+)/g;

const asJson = (schema) => ({ 'application/json': { schema } });
const text = { type: 'string' };

const ERROR = {
  type: 'object',
  properties: {
    error: {
      type: 'object',
      required: ['code', 'message'],
      properties: { code: text, message: text, id: text, field: text },
    },
  },
};

function parametersOf({ url, schema: { querystring } }) {
  const inPath = [...url.matchAll(PATH_PARAMETER)].map(([, name]) => ({
    name,
    in: 'path',
    required: true,
    schema: text,
  }));
  const inQuery = Object.entries(querystring?.properties ?? {}).map(([name, schema]) => ({
    name,
    in: 'query',
    required: querystring.required?.includes(name),
    schema,
  }));
  return [...inPath, ...inQuery];
}

function operationOf(route) {
  const { summary, body, consumes } = route.schema;
  const bytes = { schema: { type: 'string', format: 'binary' } };
  const content = body ? asJson(body) : consumes && Object.fromEntries(consumes.map((type) => [type, bytes]));
  return {
    summary,
    security: route.needsSignIn ? [{ accessToken: [] }] : [],
    parameters: parametersOf(route),
    ...(content && { requestBody: { required: true, content } }),
    responses: {
      '2XX': { description: 'Done' },
      default: { description: 'Refused or failed', content: asJson({ $ref: '#/components/schemas/Error' }) },
    },
  };
}

/** The OpenAPI document of the routes that `listRoutes` found. */
export function describeApi(routes) {
  const paths = {};
  for (const route of routes) {
    const path = route.url.replace(PATH_PARAMETER, '{$1}');
    paths[path] = { ...paths[path], [route.method.toLowerCase()]: operationOf(route) };
  }
  return {
    openapi: '3.0.3',
    info: { title: 'Family Household Budget', version: VERSION },
    paths,
    components: {
      schemas: { Error: ERROR },
      securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } },
    },
  };
}

/** Adds each route of `api` to `routes`, and serves their description, which is made only when asked for. */
export function listRoutes(api, routes) {
  api.addHook('onRoute', function ({ method, url, schema = {} }) {
    const needsSignIn = this.hasRequestDecorator('caller');
    for (const one of [method].flat())
      if (one !== 'HEAD') routes.push({ method: one, url, schema, needsSignIn });
  });
  api.get('/openapi.json', { schema: { summary: 'This description of the API' } }, async () =>
    describeApi(routes),
  );
}
