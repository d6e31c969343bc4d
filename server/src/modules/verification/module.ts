import type { Module } from '../../module.ts'

export const verificationModule: Module = { name: 'verification' }
