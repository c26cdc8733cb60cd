import { run, tool } from './lib/processes'

// Jest and Vitest keep an inherited NODE_ENV, and React's production build cannot be tested.
const env = { NODE_ENV: 'test' }

await run([tool('vitest'), 'run', '--passWithNoTests'], { cwd: 'contract', env })
await run([tool('vitest'), 'run'], { cwd: 'server', env })
await run([tool('jest')], { cwd: 'mobile', env })
