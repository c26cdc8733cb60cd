import { networkInterfaces } from 'node:os'
import { build, serverCommand } from './lib/builds'
import { followDemo } from './lib/demo-output'
import { expoSettings, launch, stopAll, tool } from './lib/processes'

/** This computer's private addresses. Home routers mostly give out 192.168, and VPNs and Docker the others. */
function localAddress() {
  const addresses = Object.values(networkInterfaces()).flatMap((list = []) =>
    list.map(({ address }) => address),
  )
  return [/^192\.168\./, /^10\./, /^172\.(1[6-9]|2\d|3[01])\./]
    .flatMap((range) => addresses.filter((address) => range.test(address)))
    .at(0)
}

const host = process.env.HOST && process.env.HOST !== '0.0.0.0' ? process.env.HOST : localAddress()
if (!host) {
  console.error(
    'This computer is on no private network. Join the phone’s Wi-Fi, or set HOST to the address to use.',
  )
  process.exit(1)
}

await build()

console.log(
  `This opens the demo to your network, at ${host}. Anyone on that network can sign in as anyone,\n` +
    'an admin included, so use one that you trust. Ctrl+C closes it.\n',
)

/** The demo and Expo are of no use apart, so the end of one ends both. */
function endTogether(code: number | null) {
  process.exitCode ||= code ?? 0
  stopAll()
}

const demo = launch([serverCommand, 'demo'], { env: { HOST: host }, stdio: ['ignore', 'pipe', 'inherit'] })
demo.once('exit', endTogether).stdout?.pipe(process.stdout)
// A demo that cannot start has already said why.
const { port } = await followDemo(demo)
  .link('App')
  .catch(() => process.exit())

launch([tool('expo'), 'start', '--go', ...process.argv.slice(2)], {
  cwd: 'mobile',
  env: {
    ...expoSettings,
    NODE_ENV: 'development',
    API_URL: `http://${host}:${port}`,
    REACT_NATIVE_PACKAGER_HOSTNAME: host,
  },
}).once('exit', endTogether)
