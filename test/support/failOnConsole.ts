import { format } from 'node:util'

const unexpectedCalls: Error[] = []

// A test that expects a call replaces the method with `jest.spyOn(...).mockImplementation()`.
for (const method of ['error', 'warn'] as const) {
  console[method] = (...values: unknown[]) => {
    unexpectedCalls.push(new Error(`Unexpected console.${method}: ${format(...values)}`))
  }
}

// Throwing from the console method would let the code under test catch the error.
afterEach(() => {
  const [firstCall] = unexpectedCalls.splice(0)
  if (firstCall) throw firstCall
})
