import type { Module } from '../../module.ts'

export const workspacesModule: Module = { name: 'workspaces' }
