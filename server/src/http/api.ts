import {join} from 'node:path';
import fastifyAutoload from '@fastify/autoload';
import fastifyCompress from '@fastify/compress';
import fastifyMultipart from '@fastify/multipart';
import fastifySwagger from '@fastify/swagger';
import {errorResponseSchema} from '@frondlet/core/errors';
import type {FastifyInstance, RouteOptions} from 'fastify';
import {
  jsonSchemaTransform,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import {version} from '../../package.json';
import {createAuthHookFactory} from '../auth/authHook';
import type {RouteAccess} from './http.types';

function documentRoute(route: RouteOptions, permission: RouteAccess): void {
  route.schema = {
    tags: [route.url.split('/')[1]!],
    ...(permission === 'public'
      ? {security: []}
      : {description: `Requires the permission \`${permission}\`.`}),
    ...route.schema,
    response: {
      default: errorResponseSchema,
      ...(route.schema?.response as object | undefined),
    },
  };
}

/** Registers the default export of every server/src/<area>/*.routes.ts. */
export async function registerApi(app: FastifyInstance): Promise<void> {
  app.setValidatorCompiler(validatorCompiler);
  // Response schemas type the handlers and document the API. They are not evaluated per response.
  app.setSerializerCompiler(() => data => JSON.stringify(data));

  const createAuthHook = createAuthHookFactory(app);
  app.addHook('onRoute', route => {
    const {permission, recordsSync = false} = route.config ?? {};
    if (!permission) {
      throw new Error(
        `route ${route.method} ${route.url} does not declare config.permission`,
      );
    }
    if (permission !== 'public') {
      route.onRequest = [
        createAuthHook(permission, recordsSync),
        ...[route.onRequest ?? []].flat(),
      ];
    }
    documentRoute(route, permission);
    for (const method of [route.method].flat()) {
      if (method !== 'HEAD') {
        app.apiRoutes.push({method, url: route.url, permission});
      }
    }
  });
  app.addHook('onRequest', ({headers}, reply, done) => {
    // Clients such as axios send a Content-Type with an empty POST, which Fastify would try to parse.
    if (!Number(headers['content-length']) && !headers['transfer-encoding']) {
      delete headers['content-type'];
    }
    reply.header('cache-control', 'no-store');
    done();
  });

  await app.register(fastifyCompress, {
    encodings: ['br', 'gzip'],
    globalDecompression: false,
  });
  await app.register(fastifyMultipart);
  await app.register(fastifySwagger, {
    openapi: {
      openapi: '3.1.0',
      info: {title: 'Frondlet API', version},
      servers: [{url: app.settings.publicUrl}],
      components: {
        securitySchemes: {accessToken: {type: 'http', scheme: 'bearer'}},
      },
      security: [{accessToken: []}],
    },
    transform: jsonSchemaTransform,
  });
  await app.register(fastifyAutoload, {
    dir: join(__dirname, '..'),
    scriptPattern: /\.routes\.ts$/,
    // An index.ts is an ordinary module here, not a directory's plugin.
    indexPattern: /^$/,
    dirNameRoutePrefix: false,
  });
}
