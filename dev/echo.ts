import { startEchoServer } from './echoServer'

void startEchoServer(Number(process.env.ECHO_PORT ?? 4010)).then(({ url }) =>
  console.log(`Socket.IO echo server listening on ${url}`)
)
