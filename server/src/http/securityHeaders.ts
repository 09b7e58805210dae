import type {FastifyInstance} from 'fastify';
import helmet from 'helmet';
import {isLoopbackUrl} from '../settings';

export function registerSecurityHeaders(app: FastifyInstance): void {
  // HSTS for localhost would force HTTPS on every other local port.
  const strictTransportSecurity = !isLoopbackUrl(app.settings.publicUrl) && {
    includeSubDomains: false,
  };
  // Built once here; @fastify/helmet rebuilds the middleware for every request.
  const setPageHeaders = helmet({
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
    strictTransportSecurity,
  });
  // An API response may load and run nothing, so it needs none of the headers that configure a page.
  const setApiHeaders = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {defaultSrc: ["'none'"], frameAncestors: ["'none'"]},
    },
    strictTransportSecurity,
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
    referrerPolicy: false,
    xDnsPrefetchControl: false,
    xDownloadOptions: false,
    xFrameOptions: false,
    xPermittedCrossDomainPolicies: false,
    xPoweredBy: false,
    xXssProtection: false,
  });
  app.addHook('onRequest', (request, reply, done) => {
    const isApiRoute = request.routeOptions.config.permission !== undefined;
    const setHeaders = isApiRoute ? setApiHeaders : setPageHeaders;
    setHeaders(request.raw, reply.raw, () => done());
  });
}
