import type {SeedStep} from './seedStep.js';

export const seedRaces: SeedStep = () => Promise.resolve();
