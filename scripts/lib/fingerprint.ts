import { createHash } from 'node:crypto'
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs'
import { join } from 'node:path'

const noPartOfABuild = /^(\.(?!env).*|node_modules|dist|tests?|__tests__)$|\.test\.tsx?$/

function filesUnder(path: string): string[] {
  if (!existsSync(path)) return []
  if (!statSync(path).isDirectory()) return [path]
  return readdirSync(path)
    .filter((name) => !noPartOfABuild.test(name))
    .sort()
    .flatMap((name) => filesUnder(join(path, name)))
}

/** Changes when a source file under `paths` is added, removed or edited, or a setting changes. */
export function fingerprint(paths: string[], settings: unknown) {
  const hash = createHash('sha256').update(JSON.stringify(settings))
  for (const file of paths.flatMap(filesUnder)) hash.update(`\0${file}\0`).update(readFileSync(file))
  return hash.digest('hex')
}
