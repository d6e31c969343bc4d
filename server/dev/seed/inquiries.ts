import type { SeedContext } from './seedContext.ts'

export const seedInquiries: (seed: SeedContext) => Promise<void> = async () => {}
