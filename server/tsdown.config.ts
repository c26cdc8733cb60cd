import { existsSync, rmSync } from 'node:fs'
import { defineConfig } from 'tsdown'
import packed from '../package.json' with { type: 'json' }

const copied = ['migrations', 'assets']

export default defineConfig({
  entry: 'src/cli.ts',
  outDir: '../dist/server',
  platform: 'node',
  target: 'node20',
  dts: false,
  logLevel: 'warn',
  deps: {
    neverBundle: Object.keys(packed.dependencies).map((name) => new RegExp(`^${name}(/|$)`)),
    // Importing anything else that a packed install would lack fails the build.
    onlyBundle: ['countries-list'],
  },
  hooks: {
    'build:prepare': () =>
      copied.forEach((folder) => rmSync(`../dist/${folder}`, { recursive: true, force: true })),
  },
  copy: copied.filter((folder) => existsSync(folder)).map((from) => ({ from, to: '../dist' })),
})
