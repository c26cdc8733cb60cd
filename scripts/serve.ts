import { SetupError } from '../server/src/core/errors'
import { missingSettings, readSettings } from '../server/src/core/settings'
import { build, parts, serverCommand } from './lib/builds'
import { run } from './lib/processes'

function settingsAreComplete() {
  try {
    return missingSettings(readSettings(process.env), 'real').length === 0
  } catch (error) {
    if (error instanceof SetupError) return false
    throw error
  }
}

// The server will name what is wrong, and nobody should wait for the app's build to hear it.
await build(settingsAreComplete() ? parts : ['server'])
await run([serverCommand, 'serve', ...process.argv.slice(2)])
