import type { Module } from '../../module.ts'

export const partnersModule: Module = { name: 'partners' }
