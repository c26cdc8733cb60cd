import { AuthRequest, exchangeCodeAsync, makeRedirectUri, Prompt, ResponseType } from 'expo-auth-session'
import Constants from 'expo-constants'
import { randomUUID } from 'expo-crypto'
import { maybeCompleteAuthSession } from 'expo-web-browser'
import { Platform } from 'react-native'

const google = {
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenEndpoint: 'https://oauth2.googleapis.com/token',
}

// On web, Google's popup lands on this app, which hands the answer to the window that opened it.
maybeCompleteAuthSession()

/** Her Google ID token, or null if she backed out. A browser is given one; a phone trades a code for it. */
export async function askGoogleForIdToken(clientId: string): Promise<string | null> {
  const onWeb = Platform.OS === 'web'
  const redirectUri = onWeb
    ? `${window.location.origin}/app/`
    : makeRedirectUri({ native: `${Constants.expoConfig?.scheme}:/oauthredirect` })
  const request = new AuthRequest({
    clientId,
    redirectUri,
    scopes: ['openid', 'email', 'profile'],
    prompt: Prompt.SelectAccount,
    ...(onWeb && {
      responseType: ResponseType.IdToken,
      usePKCE: false,
      extraParams: { nonce: randomUUID() },
    }),
  })

  const result = await request.promptAsync(google)
  if (result.type === 'error' && result.params.error !== 'access_denied')
    throw new Error(result.error?.message)
  if (result.type !== 'success') return null

  const { code, id_token: given } = result.params
  const extraParams = { code_verifier: request.codeVerifier ?? '' }
  const idToken = code
    ? (await exchangeCodeAsync({ clientId, redirectUri, code, extraParams }, google)).idToken
    : given
  if (!idToken) throw new Error('Google sent no ID token')
  return idToken
}
