import type { Module } from '../../module.ts'

export const communitiesModule: Module = { name: 'communities' }
