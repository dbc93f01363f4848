import type {SeedStep} from './seedStep.js';

export const seedLines: SeedStep = () => Promise.resolve();
