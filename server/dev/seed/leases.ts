import type { SeedContext } from './seedContext.ts'

export const seedLeases: (seed: SeedContext) => Promise<void> = async () => {}
