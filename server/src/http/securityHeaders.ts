import type {FastifyInstance} from 'fastify';
import helmet from 'helmet';
import {isLoopbackUrl} from '../settings';

export function registerSecurityHeaders(app: FastifyInstance): void {
  // Built once here; @fastify/helmet rebuilds the middleware for every request.
  const setHeaders = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // react-native-web inserts its style sheet at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'blob:', 'data:'],
        mediaSrc: ["'self'", 'blob:', 'mediastream:'],
        connectSrc: ["'self'", 'blob:', 'data:'],
        objectSrc: ["'none'"],
        baseUri: ["'self'"],
        formAction: ["'self'"],
        frameAncestors: ["'self'"],
      },
    },
    // HSTS for localhost would force HTTPS on every other local port.
    strictTransportSecurity: !isLoopbackUrl(app.settings.publicUrl) && {
      includeSubDomains: false,
    },
  });
  app.addHook('onRequest', (request, reply, done) => {
    setHeaders(request.raw, reply.raw, () => done());
  });
}
