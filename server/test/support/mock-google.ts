import { exportJWK, generateKeyPair, SignJWT } from 'jose'
import { once } from 'node:events'
import http from 'node:http'

/** Serves signing keys as Google does, and signs ID tokens with them. */
export async function startMockGoogle() {
  const { publicKey, privateKey } = await generateKeyPair('RS256')
  const keys = [{ ...(await exportJWK(publicKey)), kid: 'current', alg: 'RS256', use: 'sig' }]
  const server = http.createServer((_request, response) => response.end(JSON.stringify({ keys })))
  await once(server.listen(0, '127.0.0.1'), 'listening')

  return {
    env: {
      GOOGLE_JWKS_URL: `http://127.0.0.1:${server.address().port}/certs`,
      GOOGLE_CLIENT_IDS: 'web-client, android-client',
    },
    idToken: (claims = {}, { key = privateKey, header = {} } = {}) =>
      new SignJWT({
        iss: 'https://accounts.google.com',
        aud: 'android-client',
        sub: '1001',
        exp: Math.floor(Date.now() / 1000) + 3600,
        ...claims,
      })
        .setProtectedHeader({ alg: 'RS256', kid: 'current', ...header })
        .sign(key),
    close() {
      server.closeAllConnections()
      server.close()
    },
  }
}
