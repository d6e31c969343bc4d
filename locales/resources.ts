import { en } from './en'
import { fil } from './fil'

export const resources = { en, fil }

export const NAMESPACES = Object.keys(en) as (keyof typeof en)[]
