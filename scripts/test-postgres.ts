// The server's tests on a throwaway PostgreSQL, where races and a second server are real.
import { once } from 'node:events'
import { postgresBinaries, startCluster } from './lib/cluster'
import { launch, tool } from './lib/processes'

const PG_BIN = postgresBinaries()
const cluster = await startCluster(PG_BIN, '-c fsync=off -c max_connections=300')
const env = { NODE_ENV: 'test', TEST_DATABASE_URL: cluster.url, PG_BIN }
const tests = launch([tool('vitest'), 'run', ...process.argv.slice(2)], { cwd: 'server', env })
const [code] = await once(tests, 'exit').finally(cluster.dispose)
process.exit(code ?? 1)
