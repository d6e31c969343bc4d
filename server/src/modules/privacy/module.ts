import type { Module } from '../../module.ts'

export const privacyModule: Module = { name: 'privacy' }
