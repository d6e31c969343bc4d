import type { SeedContext } from './seedContext.ts'

export const seedChat: (seed: SeedContext) => Promise<void> = async () => {}
