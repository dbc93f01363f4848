import type {SeedStep} from './seedStep.js';

export const seedFeed: SeedStep = () => Promise.resolve();
