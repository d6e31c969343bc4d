import type { Module } from '../../module.ts'

export const leasesModule: Module = { name: 'leases' }
