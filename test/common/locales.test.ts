import { resources } from '@/locales/resources'
import openApiDocument from '@/server/openapi.json'

function flattenStrings(node, prefix = '') {
  if (typeof node === 'string') return [[prefix, node]]
  return Object.entries(node).flatMap(([key, child]) => flattenStrings(child, `${prefix}/${key}`))
}

function getPlaceholders(text) {
  // Filipino has no singular form, so it states a count that English may spell out.
  return [...new Set(text.match(/{{\w+}}/g))].filter((name) => name !== '{{count}}').sort()
}

const english = Object.fromEntries(flattenStrings(resources.en))
const filipino = Object.fromEntries(flattenStrings(resources.fil))

test('English and Filipino have the same keys', () => {
  expect(Object.keys(filipino).sort()).toEqual(Object.keys(english).sort())
})

test('each translation has the placeholders of its English text', () => {
  const mismatchedKeys = Object.keys(english).filter(
    (key) => String(getPlaceholders(english[key])) !== String(getPlaceholders(filipino[key]))
  )

  expect(mismatchedKeys).toEqual([])
})

test('every error code of the API is worded exactly once', () => {
  const codes = openApiDocument.components.schemas.ErrorCode.enum

  const unwordedCodes = codes.filter(
    (code) => Object.values(resources.en).filter(({ errors }) => errors?.[code]).length !== 1
  )

  expect(unwordedCodes).toEqual([])
})
