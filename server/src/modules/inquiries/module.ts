import type { Module } from '../../module.ts'

export const inquiriesModule: Module = { name: 'inquiries' }
