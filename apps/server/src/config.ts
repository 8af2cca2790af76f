import { z } from 'zod';
import { StartupError } from './errors';

const secretSchema = z
  .string()
  .min(32, 'expected at least 32 characters')
  .refine(secret => new Set(secret).size >= 8, 'expected a random value');
const portSchema = z.coerce.number().int().min(0).max(65_535);
const httpUrlSchema = z.url({ protocol: /^https?$/ });
const baseUrlSchema = httpUrlSchema.transform(url => url.replace(/\/$/, ''));

/** Each optional provider is configured by both variables of a pair, or by neither. */
const PROVIDER_VARIABLE_PAIRS = [
  ['SMTP_URL', 'EMAIL_FROM'],
  ['SMS_GATEWAY_URL', 'SMS_GATEWAY_TOKEN'],
  ['PAYMENT_GATEWAY_URL', 'PAYMENT_GATEWAY_SECRET'],
] as const;

const configSchema = z
  .object({
    DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
    DATABASE_POOL_SIZE: z.coerce.number().int().min(4).default(12),
    PUBLIC_URL: baseUrlSchema,
    HOST: z.string().default('0.0.0.0'),
    PORT: portSchema.default(3000),
    METRICS_HOST: z.string().default('127.0.0.1'),
    METRICS_PORT: portSchema.optional(),
    TRUSTED_PROXY_COUNT: z.string().regex(/^\d$/, 'expected a digit').transform(Number),
    AUTH_SECRET: secretSchema,
    MEDIA_DIRECTORY: z.string().min(1),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error']).default('info'),
    SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
    EMAIL_FROM: z.string().min(3).optional(),
    SMS_GATEWAY_URL: httpUrlSchema.optional(),
    SMS_GATEWAY_TOKEN: z.string().min(1).optional(),
    PAYMENT_GATEWAY_URL: baseUrlSchema.optional(),
    PAYMENT_GATEWAY_SECRET: secretSchema.optional(),
  })
  .superRefine((config, refinement) => {
    for (const [first, second] of PROVIDER_VARIABLE_PAIRS) {
      if ((config[first] === undefined) !== (config[second] === undefined)) {
        refinement.addIssue({
          code: 'custom',
          path: [second],
          message: `must be set together with ${first}`,
        });
      }
    }
  });

export type Config = z.infer<typeof configSchema>;

/** Throws a StartupError that names each missing or invalid variable, without its value. */
export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const nonEmptyVariables = Object.entries(environment).filter(([, value]) => value !== '');
  const result = configSchema.safeParse(Object.fromEntries(nonEmptyVariables));
  if (result.success) return result.data;
  const problems = result.error.issues.map(issue => `${issue.path.join('.')}: ${issue.message}`);
  throw new StartupError(`Invalid configuration. ${problems.join('; ')}`);
}
