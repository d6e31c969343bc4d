import type { Module } from '../../module.ts'

export const roommatesModule: Module = { name: 'roommates' }
