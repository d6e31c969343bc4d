import supertest, { type Test } from 'supertest'

export type ApiClient = {
  get: (path: string, query?: object) => Test
  post: (path: string, body?: object) => Test
  put: (path: string, body?: object) => Test
  patch: (path: string, body?: object) => Test
  delete: (path: string) => Test
}

export function createApiClient(getBaseUrl: () => string, token?: string): ApiClient {
  function createRequest(method: keyof ApiClient, path: string): Test {
    const request = supertest(getBaseUrl())[method](path)
    return token ? request.auth(token, { type: 'bearer' }) : request
  }
  return {
    get: (path, query = {}) => createRequest('get', path).query(query),
    post: (path, body) => createRequest('post', path).send(body),
    put: (path, body) => createRequest('put', path).send(body),
    patch: (path, body) => createRequest('patch', path).send(body),
    delete: (path) => createRequest('delete', path)
  }
}
