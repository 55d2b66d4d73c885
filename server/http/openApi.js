import { VERSION } from '../settings.js';
import { asBytes, asJson, errorReplyName, replyComponents } from './replies.js';

const PATH_PARAMETER = /:(\w+)/g;

function parametersOf({ url, schema: { querystring } }) {
  const inPath = [...url.matchAll(PATH_PARAMETER)].map(([, name]) => ({
    name,
    in: 'path',
    required: true,
    schema: { type: 'string' },
  }));
  const inQuery = Object.entries(querystring?.properties ?? {}).map(([name, schema]) => ({
    name,
    in: 'query',
    required: querystring.required?.includes(name),
    schema,
  }));
  return [...inPath, ...inQuery];
}

/** The route's own replies and refusals, and the errors that any route of its sort can give. */
function responsesOf({ method, needsSignIn, schema }) {
  const { replies, refusals = [], body, querystring, consumes } = schema;
  const errors = [400, 500, 503, ...refusals];
  if (needsSignIn) errors.push(401);
  if (method !== 'GET') errors.push(413);
  if (body || querystring || consumes) errors.push(422);
  const names = [...errors.map((status) => [status, errorReplyName(status)]), ...Object.entries(replies)];
  return Object.fromEntries(
    names.map(([status, name]) => [status, { $ref: `#/components/responses/${name}` }]),
  );
}

function operationOf(route) {
  const { summary, body, consumes } = route.schema;
  const content = body ? asJson(body) : consumes && asBytes(consumes);
  return {
    summary,
    security: route.needsSignIn ? [{ accessToken: [] }] : [],
    parameters: parametersOf(route),
    ...(content && { requestBody: { required: true, content } }),
    responses: responsesOf(route),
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
      ...replyComponents(),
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
  const schema = { summary: 'This description of the API', replies: { 200: 'Description' } };
  api.get('/openapi.json', { schema }, async () => describeApi(routes));
}
