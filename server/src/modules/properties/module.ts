import type { Module } from '../../module.ts'

export const propertiesModule: Module = { name: 'properties' }
