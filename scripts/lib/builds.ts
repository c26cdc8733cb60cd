import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { resolve } from 'node:path'
import { fingerprint } from './fingerprint'
import { expoSettings, run, tool } from './processes'

export const serverCommand = 'dist/server/cli.mjs'

type Recipe = { workspace: string; product: string; command: string[]; env?: NodeJS.ProcessEnv }

const { GOOGLE_WEB_CLIENT_ID } = process.env

// Metro's cache holds the app's settings inlined, and does not notice when they change.
const freshSettings = GOOGLE_WEB_CLIENT_ID ? ['--clear'] : []

const recipes = {
  server: { workspace: 'server', product: serverCommand, command: [tool('tsdown')] },
  app: {
    workspace: 'mobile',
    product: 'dist/app/index.html',
    command: [
      tool('expo'),
      'export',
      '--platform',
      'web',
      '--output-dir',
      resolve('dist/app'),
      ...freshSettings,
    ],
    env: { ...expoSettings, GOOGLE_WEB_CLIENT_ID },
  },
  console: {
    workspace: 'admin',
    product: 'dist/console/index.html',
    command: [tool('vite'), 'build', '--outDir', resolve('dist/console'), '--emptyOutDir'],
  },
} satisfies Record<string, Recipe>

export type Part = keyof typeof recipes
export const parts = Object.keys(recipes) as Part[]

const commonSources = ['contract', 'package-lock.json', 'tsconfig.base.json', 'scripts/lib/builds.ts']
const stamps = 'dist/.stamps'

async function buildIfStale(part: Part) {
  const { workspace, product, command, env }: Recipe = recipes[part]
  const stamp = `${stamps}/${part}`
  const wanted = fingerprint([workspace, ...commonSources], env ?? {})
  if (existsSync(product) && existsSync(stamp) && readFileSync(stamp, 'utf8') === wanted) return

  console.error(`Building the ${part}…`)
  // A build that is cut short must not pass for the last good one.
  rmSync(stamp, { force: true })
  // Progress goes to stderr, since `npm pack` answers on stdout.
  await run(command, {
    cwd: workspace,
    env: { ...env, NODE_ENV: 'production' },
    stdio: ['ignore', process.stderr, 'inherit'],
  })
  mkdirSync(stamps, { recursive: true })
  writeFileSync(stamp, wanted)
}

/** Builds into dist/ each part whose sources have changed since it was last built. */
export async function build(wanted = parts) {
  for (const part of wanted) await buildIfStale(part)
}
