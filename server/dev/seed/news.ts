import type {SeedStep} from './seedStep.js';

export const seedNews: SeedStep = () => Promise.resolve();
