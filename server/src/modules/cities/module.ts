import type { Module } from '../../module.ts'

export const citiesModule: Module = { name: 'cities' }
