import assert from 'node:assert/strict'
import { readFileSync, statSync } from 'node:fs'
import { join } from 'node:path'
import { expoSettings, run, tool } from './lib/processes'
import { scratchFolder } from './lib/scratch'

const androidLimitMb = 6.5

// Hermes ships its compiler for macOS, and for Linux and Windows on x64.
const hermesRuns = process.platform === 'darwin' || process.arch === 'x64'

const folder = scratchFolder()
await run(
  [
    tool('expo'),
    'export',
    '-p',
    'android',
    '-p',
    'ios',
    '--output-dir',
    folder,
    ...(hermesRuns ? [] : ['--no-bytecode']),
  ],
  { cwd: 'mobile', env: { ...expoSettings, NODE_ENV: 'production' } },
)

if (hermesRuns) {
  const { fileMetadata } = JSON.parse(readFileSync(join(folder, 'metadata.json'), 'utf8'))
  const sizeMb = statSync(join(folder, fileMetadata.android.bundle)).size / 1e6
  console.log(`The Android bundle is ${sizeMb.toFixed(2)} MB of Hermes bytecode.`)
  assert(sizeMb < androidLimitMb, `The Android bundle must stay under ${androidLimitMb} MB.`)
} else {
  console.log('Hermes has no compiler for this machine, so the Android bundle was not measured.')
}
