import type { Module } from '../../module.ts'

export const safetyModule: Module = { name: 'safety' }
