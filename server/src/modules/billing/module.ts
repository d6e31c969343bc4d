import type { Module } from '../../module.ts'

export const billingModule: Module = { name: 'billing' }
