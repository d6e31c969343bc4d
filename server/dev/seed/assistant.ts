import type { SeedContext } from './seedContext.ts'

export const seedAssistant: (seed: SeedContext) => Promise<void> = async () => {}
