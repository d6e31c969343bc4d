import type { SeedContext } from './seedContext.ts'

export const seedSocial: (seed: SeedContext) => Promise<void> = async () => {}
