import { networkInterfaces } from 'node:os'

import concurrently from 'concurrently'

const apiPort = process.env.PORT ?? '4000'
const metroPort = process.env.METRO_PORT ?? '8081'

/** Returns this computer's address on the local network, which a phone can reach. */
function getNetworkAddress(): string {
  const addresses = Object.values(networkInterfaces())
    .flatMap((entries) => entries ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address)
  // Container and VPN interfaces use the other private ranges.
  return addresses.find((address) => address.startsWith('192.168.')) ?? addresses[0] ?? 'localhost'
}

const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? `http://${getNetworkAddress()}:${apiPort}`
const previewQuery = apiPort === '4000' ? '' : `?apiPort=${apiPort}`

console.log(`Browser preview: http://localhost:${metroPort}/preview.html${previewQuery}`)
console.log(`API for phones: ${apiUrl}\nTest logins: dev/README.md\n`)

concurrently(
  [
    { name: 'server', command: 'npm run --silent dev --prefix server' },
    {
      name: 'metro',
      command: `expo start --dev-client --port ${metroPort}`,
      env: { EXPO_PUBLIC_API_URL: apiUrl, EXPO_PUBLIC_FOLDER: 'dev/public' }
    }
  ],
  { killOthersOn: ['failure', 'success'], raw: true }
).result.catch(() => process.exit(1))
