import {existsSync} from 'node:fs';
import {extname, join, sep} from 'node:path';
import fastifyStatic from '@fastify/static';
import type {FastifyInstance} from 'fastify';
import {ApiError} from './ApiError';

/** Serves the browser build under /app/. A path without a file extension is a page of the app. */
export async function registerWebApp(
  app: FastifyInstance,
  {webDirectory}: {webDirectory: string},
): Promise<void> {
  const hashedAssetDirectory = join(webDirectory, 'assets') + sep;
  await app.register(fastifyStatic, {
    root: webDirectory,
    serve: false,
    preCompressed: true,
    cacheControl: false,
    setHeaders(reply, filePath) {
      reply.header(
        'cache-control',
        filePath.startsWith(hashedAssetDirectory)
          ? 'public, max-age=31536000, immutable'
          : 'no-cache',
      );
    },
  });

  app.get('/', (_request, reply) => reply.redirect('/app/'));
  app.get('/app', (_request, reply) => reply.redirect('/app/'));
  app.get<{Params: {'*': string}}>('/app/*', (request, reply) => {
    const path = request.params['*'];
    if (path.split('/').some(segment => segment.startsWith('.'))) {
      throw new ApiError('not_found', 'the path has a dot segment');
    }
    if (!existsSync(webDirectory)) {
      throw new ApiError(
        'not_found',
        'the browser app is not built; run "npm run build"',
      );
    }
    return reply.sendFile(extname(path) ? path : 'index.html');
  });
}
