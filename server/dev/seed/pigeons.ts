import type {SeedStep} from './seedStep.js';

export const seedPigeons: SeedStep = () => Promise.resolve();
