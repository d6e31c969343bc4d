import type { Module } from '../../module.ts'

export const paymentsModule: Module = { name: 'payments' }
