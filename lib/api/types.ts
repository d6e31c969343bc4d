import type { components, paths } from './schema.generated'

/** A named schema of the server's OpenAPI file, such as `Schema<'User'>`. */
export type Schema<Name extends keyof components['schemas']> = components['schemas'][Name]

export type Method = 'get' | 'post' | 'put' | 'patch' | 'delete'

export type PathFor<M extends Method> = {
  [P in keyof paths]: paths[P][M] extends { responses: unknown } ? P : never
}[keyof paths]

type Operation<M extends Method, P extends keyof paths> = paths[P][M]

type ParamsOf<Op> = Op extends { parameters: { path: infer Params } }
  ? { params: Params }
  : { params?: never }
type QueryOf<Op> = Op extends { parameters: { query?: infer Query } } ? { query?: Query } : unknown
type BodyOf<Op> = Op extends { requestBody: { content: { 'application/json': infer Body } } }
  ? { body: Body }
  : Op extends { requestBody: unknown }
    ? { body: FormData }
    : { body?: never }

export type ApiRequest<M extends Method, P extends keyof paths> = ParamsOf<Operation<M, P>> &
  QueryOf<Operation<M, P>> &
  BodyOf<Operation<M, P>>

export type ApiResponse<M extends Method, P extends keyof paths> =
  Operation<M, P> extends { responses: { 200: { content: { 'application/json': infer Result } } } }
    ? Result
    : never

/** The GET paths that return `{ items, nextCursor }`. */
export type ListPath = {
  [P in PathFor<'get'>]: ApiResponse<'get', P> extends { nextCursor: unknown } ? P : never
}[PathFor<'get'>]

export type ListItem<P extends ListPath> =
  ApiResponse<'get', P> extends { items: (infer Item)[] } ? Item : never
