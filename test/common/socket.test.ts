import { EventEmitter } from 'node:events'

import { maintainConnection } from '@/lib/socket/client'
import { useSessionStore } from '@/lib/stores/session'

function startConnection() {
  const socket = Object.assign(new EventEmitter(), {
    active: false,
    connect: jest.fn(),
    disconnect: jest.fn()
  })
  const stop = maintainConnection(socket, 'token')
  socket.connect.mockClear()
  return { socket, stop }
}

beforeEach(() => jest.useFakeTimers())

test('a connection that the server closes is reopened', () => {
  const { socket } = startConnection()

  socket.emit('disconnect', 'io server disconnect')

  expect(socket.connect).toHaveBeenCalledTimes(1)
})

test('a refused connection is retried after a delay', () => {
  const { socket } = startConnection()

  socket.emit('connect_error', new Error('unavailable'))
  jest.advanceTimersByTime(3000)

  expect(socket.connect).toHaveBeenCalledTimes(1)
})

test('a pending retry does not reconnect after sign-out', () => {
  const { socket, stop } = startConnection()

  socket.emit('connect_error', new Error('unavailable'))
  stop()
  jest.advanceTimersByTime(3000)

  expect(socket.connect).not.toHaveBeenCalled()
})

test('a rejected token expires the session', () => {
  useSessionStore.setState({ token: 'token' })
  const { socket } = startConnection()

  socket.emit('connect_error', new Error('unauthenticated'))

  expect(useSessionStore.getState().token).toBeNull()
})
