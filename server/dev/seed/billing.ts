import type { SeedContext } from './seedContext.ts'

export const seedBilling: (seed: SeedContext) => Promise<void> = async () => {}
