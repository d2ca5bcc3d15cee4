import { errorSchema, type Route } from '@muster/contract';
import { z } from 'zod';

const jsonSchema = (schema: z.ZodType, io: 'input' | 'output') =>
  z.toJSONSchema(schema, { io, unrepresentable: 'any' });
const jsonContent = (schema: object) => ({ 'application/json': { schema } });

function parameters(place: 'path' | 'query', shape?: z.ZodObject) {
  const { properties = {}, required = [] } = shape ? jsonSchema(shape, 'input') : {};
  return Object.entries(properties).map(([name, schema]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema,
  }));
}

function requestBody({ body, upload, form }: Route) {
  if (body && form)
    return { required: true, content: { 'application/x-www-form-urlencoded': { schema: jsonSchema(body, 'input') } } };
  if (body) return { required: true, content: jsonContent(jsonSchema(body, 'input')) };
  if (!upload) return undefined;
  const properties = {
    name: { type: 'string', description: 'Replaces the name in the header of `file`. Send it before `file`.' },
    file: { type: 'string', format: 'binary' },
  };
  const schema = { type: 'object', required: ['file'], properties };
  return { required: true, content: { 'multipart/form-data': { schema } } };
}

function describeAccess({ access, tokenScope }: Route) {
  const byRole = Array.isArray(access) && access.length > 0 && `Needs the role ${access.join(' or ')}.`;
  const byToken = tokenScope && `An API token with the scope ${tokenScope} may call it.`;
  return [byRole, byToken].filter(Boolean).join(' ') || undefined;
}

export function describeApi(routes: Route[], version: string) {
  const paths: Record<string, Record<string, object>> = {};
  for (const route of routes) {
    (paths[route.path.replace(/:(\w+)/g, '{$1}')] ??= {})[route.method.toLowerCase()] = {
      summary: route.summary,
      description: describeAccess(route),
      security: route.access === 'public' ? [] : [{ bearer: [] }],
      parameters: [...parameters('path', route.params), ...parameters('query', route.query)],
      requestBody: requestBody(route),
      responses: {
        '2XX': { description: 'Done', content: route.response && jsonContent(jsonSchema(route.response, 'output')) },
        default: { description: 'Refused', content: jsonContent({ $ref: '#/components/schemas/Error' }) },
      },
    };
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Muster', version },
    paths,
    components: {
      schemas: { Error: jsonSchema(errorSchema, 'output') },
      securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
    },
  };
}
