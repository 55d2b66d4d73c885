import assert from 'node:assert/strict';
import Fastify from 'fastify';

/** Follows references, and closes each object so that a field which is not described fails too. */
function closed(part, document) {
  return JSON.parse(JSON.stringify(part), (_key, value) => {
    if (value?.$ref)
      return closed(
        value.$ref
          .split('/')
          .slice(1)
          .reduce((at, key) => at[key], document),
        document,
      );
    return value?.properties ? { ...value, additionalProperties: false } : value;
  });
}

/**
 * Gives `check(method, path, response)`, which throws unless the OpenAPI `document` describes that reply.
 * It gives back the operation and status, such as `GET /sync 200`.
 */
export async function replyChecker(document) {
  const app = Fastify({ ajv: { customOptions: { coerceTypes: false, removeAdditional: false } } });
  // Fastify builds its validator only for a route that needs one.
  await app.post('/', { schema: { body: { type: 'object' } } }, () => {}).ready();
  const validators = new Map();

  return async function check(method, path, response) {
    const isRoute = (template) => new RegExp(`^${template.replace(/{\w+}/, '[^/]*')}$`).test(path);
    const route = Object.keys(document.paths).find(isRoute);
    const label = `${method} ${route} ${response.status}`;
    const reference = document.paths[route][method.toLowerCase()].responses[response.status];
    assert.ok(reference, `${label} is not described`);

    const { content } = closed(reference, document);
    const [type] = response.headers.get('content-type')?.split(';') ?? [];
    assert.ok(content ? content[type] : !type, `${label} is not described as ${type}`);
    if (type === 'application/json') {
      if (!validators.has(reference.$ref))
        validators.set(reference.$ref, app.validatorCompiler(content[type]));
      const [validate, body] = [validators.get(reference.$ref), await response.json()];
      assert.ok(validate(body), `${label}: ${JSON.stringify(validate.errors)}`);
    }
    return label;
  };
}
