import { build } from './lib/builds'
import { run, tool } from './lib/processes'

await build()
await run([tool('@playwright/test', 'playwright'), 'test', ...process.argv.slice(2)])
