import helmet from 'helmet';

const secure = helmet({
  contentSecurityPolicy: {
    directives: {
      // SQLite and text reading run as WebAssembly in workers.
      scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
      workerSrc: ["'self'", 'blob:'],
      imgSrc: ["'self'", 'data:', 'blob:'],
      frameSrc: ["'self'", 'blob:'],
      // The assistant talks straight to whichever model provider the person chose.
      connectSrc: ["'self'", 'https:', 'http:', 'wss:', 'ws:', 'data:', 'blob:'],
      // The app also runs over plain HTTP on localhost.
      upgradeInsecureRequests: null,
    },
  },
  // A family's other subdomains are not ours to force onto HTTPS.
  strictTransportSecurity: { includeSubDomains: false },
});

// Fastify's own plugin would build Helmet anew for each request.
export const setSecurityHeaders = (request, reply, done) => secure(request.raw, reply.raw, done);

// Any origin may call: requests carry a bearer token and never a cookie.
export const CORS_OPTIONS = {
  origin: '*',
  methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
  exposedHeaders: ['retry-after', 'location'],
  maxAge: 7200,
  strictPreflight: false,
};
