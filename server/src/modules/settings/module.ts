import type { Module } from '../../module.ts'

export const settingsModule: Module = { name: 'settings' }
