import type { SeedContext } from './seedContext.ts'

export const seedProperties: (seed: SeedContext) => Promise<void> = async () => {}
