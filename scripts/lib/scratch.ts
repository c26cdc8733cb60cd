import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

/** A folder outside the checkout that goes when this process ends. */
export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'wlj-'))
  process.once('exit', () => rmSync(folder, { recursive: true, force: true }))
  return folder
}
