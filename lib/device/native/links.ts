import { addEventListener, getInitialURL } from 'expo-linking'

const SCHEME_PREFIX = /^pugad:\/+/

export function subscribeToLinks(listener: (path: string) => void): () => void {
  function handleUrl(url: string | null): void {
    if (url && SCHEME_PREFIX.test(url)) listener(url.replace(SCHEME_PREFIX, '/'))
  }
  void getInitialURL().then(handleUrl)
  const subscription = addEventListener('url', ({ url }) => handleUrl(url))
  return () => subscription.remove()
}
