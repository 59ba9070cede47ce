import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import type { Settings } from '../settings';
import type { Api } from './api-type';

const PREFLIGHT_MAX_AGE_SEC = 2 * 60 * 60;

/** Adds security headers and CORS. */
export async function registerBrowserPolicies(api: Api, settings: Settings): Promise<void> {
  await api.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // CanvasKit is WebAssembly, React Native Web injects styles, and videos are recorded into blobs.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        workerSrc: ["'self'", 'blob:'],
        mediaSrc: ["'self'", 'blob:'],
        imgSrc: ["'self'", 'blob:', 'data:'],
        connectSrc: ["'self'", 'blob:', 'data:'],
        objectSrc: ["'none'"],
        baseUri: ["'self'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
    // A signature authorizes media, never a cookie, and the web app may run on another origin.
    crossOriginResourcePolicy: { policy: 'cross-origin' },
  });
  await api.register(cors, {
    origin: settings.CORS_ORIGINS,
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['Content-Disposition', 'Content-Range', 'Date', 'ETag', 'Retry-After'],
    maxAge: PREFLIGHT_MAX_AGE_SEC,
  });
}
