import { build, parts } from './lib/builds'

const named = process.argv.slice(2)
const unknown = named.find((name) => !parts.some((part) => part === name))
if (unknown) {
  console.error(`There is no "${unknown}" to build. Choose from: ${parts.join(', ')}.`)
  process.exit(2)
}

await build(parts.filter((part) => named.length === 0 || named.includes(part)))
