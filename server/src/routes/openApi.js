import * as z from 'zod';
import { API_ROOT, CALLS, paramsSchema } from './calls.js';

const jsonOf = (schema) => ({ 'application/json': { schema } });
const PHOTO_FORM = {
  'multipart/form-data': {
    schema: {
      type: 'object',
      required: ['photo'],
      properties: { photo: { type: 'string', format: 'binary' } },
    },
  },
};
const errorSchema = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()),
  }),
});

/** Fields have the types that they are converted to. One with a default need not be sent. */
function toJsonSchema(schema) {
  const { type, properties, required } = z.toJSONSchema(schema, {
    unrepresentable: 'any',
    override({ jsonSchema }) {
      delete jsonSchema.additionalProperties;
      if (jsonSchema.format) for (const rule of ['pattern', 'allOf']) delete jsonSchema[rule];
      if (jsonSchema.required)
        jsonSchema.required = jsonSchema.required.filter(
          (name) => !('default' in jsonSchema.properties[name]),
        );
    },
  });
  return { type, properties, required };
}

function describeCall({ method, path, summary, access, schema, takesPhoto }) {
  const pathFields = toJsonSchema(paramsSchema).properties;
  const parameters = [...path.matchAll(/:(\w+)/g)].map(([, name]) => ({
    name,
    in: 'path',
    required: true,
    schema: pathFields[name] ?? { type: 'string' },
  }));
  const input = schema && toJsonSchema(schema);
  if (input && method === 'get') {
    for (const [name, field] of Object.entries(input.properties))
      parameters.push({
        name,
        in: 'query',
        required: Boolean(input.required?.includes(name)),
        explode: false,
        schema: field,
      });
  }
  const content = takesPhoto ? PHOTO_FORM : input && method !== 'get' && jsonOf(input);
  return {
    summary,
    tags: [access],
    security: ['member', 'curator'].includes(access) ? [{ session: [] }] : [],
    parameters,
    ...(content && { requestBody: { required: true, content } }),
    responses: {
      '2XX': { description: 'Done; api.md gives the reply' },
      default: { $ref: '#/components/responses/Refusal' },
    },
  };
}

export function describeApi() {
  const paths = {};
  for (const call of CALLS)
    (paths[call.path.replace(/:(\w+)/g, '{$1}')] ??= {})[call.method] = describeCall(call);
  return {
    openapi: '3.1.0',
    info: { title: 'Local Experiences', version: '1' },
    servers: [{ url: API_ROOT }],
    paths,
    components: {
      securitySchemes: { session: { type: 'http', scheme: 'bearer' } },
      responses: {
        Refusal: { description: 'A refusal', content: jsonOf(toJsonSchema(errorSchema)) },
      },
    },
  };
}
