import swagger from '@fastify/swagger';
import Fastify from 'fastify';
import { jsonSchemaTransform, validatorCompiler } from 'fastify-type-provider-zod';
import type { z } from 'zod';

import type { Context } from '@/backend/context';
import { apiRoutes } from '@/backend/routes';

export type JsonSchema = z.core.JSONSchema.JSONSchema;

interface Operation {
  summary: string;
  description?: string;
  security?: unknown[];
  parameters?: { name: string; in: 'query' | 'path'; required?: boolean; schema: JsonSchema }[];
  requestBody?: { content: Record<string, { schema: JsonSchema }> };
}

export interface Endpoint extends Operation {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  parameters: NonNullable<Operation['parameters']>;
}

/** Every route, with the schemas that the server checks it against. No handler runs, so none needs its services. */
export async function describeApi(): Promise<Endpoint[]> {
  const app = Fastify().setValidatorCompiler(validatorCompiler);
  await app.register(swagger, {
    openapi: { openapi: '3.1.0', components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } } },
    transform: jsonSchemaTransform,
  });
  await app.register(apiRoutes, { context: {} as Context });
  await app.ready();
  const paths = app.swagger().paths as Record<string, Record<string, Operation>>;
  await app.close();
  return Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, operation]) => ({
      parameters: [],
      ...operation,
      method: method.toUpperCase() as Endpoint['method'],
      path: path.replace(/\{(\w+)\}/g, ':$1'),
    })),
  );
}
