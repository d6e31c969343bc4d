import type { Module } from '../../module.ts'

export const viewingsModule: Module = { name: 'viewings' }
