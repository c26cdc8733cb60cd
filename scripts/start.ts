import { build, serverCommand } from './lib/builds'
import { run } from './lib/processes'

await build()
await run([serverCommand, 'demo', ...process.argv.slice(2)])
