/** Every operation that the server publishes, with its access level and the names of its query parameters. */
export async function operationsOf(app) {
  const { paths } = (await app.stranger.get('/openapi.json')).body
  return Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({
      method: method.toUpperCase(),
      path,
      access: operation['x-access'],
      query: (operation.parameters ?? []).filter((one) => one.in === 'query'),
      body: operation.requestBody?.content['application/json']?.schema,
    })),
  )
}

export const withParams = (path, value) => path.replace(/{[^}]+}/g, encodeURIComponent(value))
