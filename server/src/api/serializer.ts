import type { FastifySerializerCompiler } from 'fastify'
import { z } from 'zod'

/**
 * An answer passes through its schema, which drops every field that it does not name. Zod compiles only
 * parsing, so this parses the server's side of each codec, and `JSON.stringify` writes a `Date` as an `Instant`.
 */
export const serializerCompiler: FastifySerializerCompiler<z.ZodType> = ({ schema }) => {
  let compiled: z.ZodType | undefined
  return (answer) => JSON.stringify((compiled ??= z.compile(z.output(schema))).parse(answer))
}
