import {TEST_ACCOUNTS} from '../testAccounts.js';
import type {SeedContext} from './seedStep.js';

/** Returns a fixed UUID, so that tests and screenshots can link to a seeded row. */
export function createSeedId(serial: number): string {
  return `00000000-0000-4000-8000-${String(serial).padStart(12, '0')}`;
}

const SAMPLE_FANCIERS = [
  'Wang Xiulan',
  'Zhang Jianguo',
  'Chen Baoshan',
  '孙德龙',
  'Marc Van den Bossche',
  '赵桂英',
  'Eileen Murphy',
  'Liu Haitao',
].map((displayName, index) => ({
  id: createSeedId(11 + index),
  email: `fancier${index + 1}@loftline.test`,
  displayName,
}));

export async function seedUsers({database, now}: SeedContext): Promise<void> {
  for (const {id, email, displayName} of [
    ...Object.values(TEST_ACCOUNTS),
    ...SAMPLE_FANCIERS,
  ]) {
    await database.query(
      `INSERT INTO users (id, auth_subject, display_name, created_at)
       VALUES ($1, $2, $3, $4::timestamptz - $5::interval)`,
      [
        id,
        email,
        displayName,
        now,
        id === TEST_ACCOUNTS.newcomer.id ? '0' : '3 years',
      ],
    );
  }
  await database.query(
    'UPDATE users SET loft_lat = 39.68, loft_lng = 116.4 WHERE id = $1',
    [TEST_ACCOUNTS.fancier.id],
  );
}
