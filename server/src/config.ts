import { z } from 'zod';
import { SetupError } from './errors.js';

const MAX_PORT = 65_535;
const DATABASE_PATH_PATTERN = /^\/[\w-]{1,64}$/;
const DATABASE_URL_MESSAGE = 'Expected a URL such as mysql://user:password@host:3306/database';

function splitList(list: string): string[] {
  return list
    .split(',')
    .map((item) => item.trim())
    .filter((item) => item !== '');
}

function createListSchema(itemSchema: z.ZodType<string, string>) {
  return z.string().transform(splitList).pipe(z.array(itemSchema));
}

const databaseUrlSchema = z
  .url({ protocol: /^mysql$/, error: DATABASE_URL_MESSAGE, abort: true })
  .refine((url) => DATABASE_PATH_PATTERN.test(new URL(url).pathname), DATABASE_URL_MESSAGE);

const redirectUriSchema = z.url('Expected an absolute URI such as trellis://auth');

const originSchema = z
  .url({ protocol: /^https?$/, error: 'Expected an origin such as https://app.example.com' })
  .transform((url) => new URL(url).origin);

const proxyAddressSchema = z.union([
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);

// Express also accepts `true`, which would let any client choose its own rate-limit address.
const trustProxySchema = z.union(
  [z.coerce.number().int().nonnegative(), createListSchema(proxyAddressSchema)],
  'Expected a proxy hop count, or comma-separated proxy addresses or subnets',
);

const environmentSchema = z.object({
  DATABASE_URL: databaseUrlSchema,
  HOST: z.string().trim().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(MAX_PORT).default(4000),
  ALLOWED_REDIRECT_URIS: createListSchema(redirectUriSchema).default(['trellis://auth']),
  ALLOWED_ORIGINS: createListSchema(originSchema).default([]),
  TRUST_PROXY: trustProxySchema.default(0),
  SIGN_UP_LIMIT_PER_HOUR: z.coerce.number().int().positive().default(10),
  LOG_LEVEL: z.enum(['trace', 'debug', 'info', 'warn', 'error', 'fatal', 'silent']).default('info'),
});

export type Config = z.infer<typeof environmentSchema>;

/** A blank variable counts as unset. */
export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const setVariables = Object.entries(environment).filter(([, value]) => value?.trim());
  const result = environmentSchema.safeParse(Object.fromEntries(setVariables));
  if (result.success) return result.data;

  const problems = result.error.issues.map(
    (issue) => `  ${String(issue.path[0])}: ${issue.message}`,
  );
  throw new SetupError(['Correct these environment variables:', ...problems].join('\n'));
}
