import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';

/** For the routes that phones call all day on prepaid data. They serve only JSON, so no page policy applies. */
export const LEAN_HEADERS = { helmet: false } as const;

export async function registerSecurityHeaders(app: FastifyInstance, overTls: boolean): Promise<void> {
  await app.register(helmet, {
    strictTransportSecurity: overTls && { includeSubDomains: false },
    contentSecurityPolicy: {
      directives: {
        // Photos and signatures are shown, and read back, from memory.
        imgSrc: ["'self'", 'blob:', 'data:'],
        connectSrc: ["'self'", 'blob:', 'data:'],
        fontSrc: ["'self'", 'data:'],
        // MUI and react-native-web write their styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        upgradeInsecureRequests: overTls ? [] : null,
      },
    },
  });
}
