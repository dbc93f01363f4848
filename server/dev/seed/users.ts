import {TEST_ACCOUNTS} from '../testAccounts.js';
import {createSeedId} from './seedId.js';
import type {SeedContext} from './seedStep.js';

export const FANCIER_LOFT = {lat: 39.68, lng: 116.4};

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
    'UPDATE users SET loft_lat = $2, loft_lng = $3 WHERE id = $1',
    [TEST_ACCOUNTS.fancier.id, FANCIER_LOFT.lat, FANCIER_LOFT.lng],
  );
}
