import path from 'node:path'
import { z } from 'zod'
import type { Mode } from '../db/schema/operations'
import { SetupError } from './errors'

const list = z.string().transform((value) => value.split(/[\s,]+/).filter(Boolean))
const webAddress = z.url({ protocol: /^https?$/, message: 'must be an http(s) address' })
const portProblem = 'must be a number from 0 to 65535'

const Environment = z.object({
  PORT: z.coerce
    .number(portProblem)
    .int(portProblem)
    .min(0, portProblem)
    .max(65535, portProblem)
    .default(4000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z
    .string()
    .default('.data')
    .transform((folder) => path.resolve(folder)),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  GOOGLE_CLIENT_IDS: list.default([]),
  GOOGLE_JWKS_URL: webAddress.default('https://www.googleapis.com/oauth2/v3/certs'),
  PLAY_PACKAGE_NAME: z.string().optional(),
  PLAY_PRODUCT_IDS: list.default([]),
  PLAY_SERVICE_ACCOUNT_FILE: z.string().optional(),
  PLAY_API_URL: webAddress.default('https://androidpublisher.googleapis.com'),
  PUBLIC_URL: webAddress.optional(),
  TERMS_URL: webAddress.optional(),
  PRIVACY_URL: webAddress.optional(),
  TRUSTED_PROXIES: list.default(['loopback']),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).optional(),
})
export type Settings = z.infer<typeof Environment>

const playSettings = {
  PLAY_PACKAGE_NAME: "the Android app's package name",
  PLAY_PRODUCT_IDS: 'the subscription product ids, separated by commas',
  PLAY_SERVICE_ACCOUNT_FILE: "the path of the Play service account's JSON key",
}

const productionSettings = {
  DATABASE_URL: 'the address of a PostgreSQL database, postgres://user:password@host/name',
  GOOGLE_CLIENT_IDS: "the app's Google OAuth client ids, separated by commas",
  ...playSettings,
}

export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const given = Object.entries(environment).filter(([, value]) => value?.trim())
  const result = Environment.safeParse(Object.fromEntries(given))
  if (result.success) return result.data
  throw new SetupError(
    result.error.issues.map((issue) => `${issue.path[0]?.toString()} ${issue.message}`).join('\n'),
  )
}

/** One line for each setting that `mode` needs and does not have. */
export function missingSettings(settings: Settings, mode: Mode): string[] {
  const needed = mode === 'real' ? productionSettings : settings.PLAY_PACKAGE_NAME ? playSettings : {}
  return Object.entries<string>(needed)
    .filter(([name]) => !settings[name as keyof typeof productionSettings]?.length)
    .map(([name, meaning]) => `${name} is missing: set it to ${meaning}.`)
}
