import { parseInput } from '../../http/errors.ts'
import { createLineInput } from '../../http/fields.ts'
import type { Command, Module } from '../../module.ts'
import { issuePartnerKey, revokePartnerKey } from './keys.ts'
import { selectPartners } from './partnerQueries.ts'
import { partnerRoutes } from './routes.ts'

const nameInput = createLineInput(100).min(1)

const commands: Command[] = [
  {
    name: 'issue-partner-key',
    argumentNames: ['partnerName'],
    run: (context, [name]) => issuePartnerKey(context, parseInput(nameInput, name))
  },
  {
    name: 'revoke-partner-key',
    argumentNames: ['partnerName'],
    run: (context, [name]) => revokePartnerKey(context, parseInput(nameInput, name))
  },
  { name: 'list-partners', argumentNames: [], run: ({ db }) => selectPartners(db) }
]

export const partnersModule: Module = { name: 'partners', routes: partnerRoutes, commands }
