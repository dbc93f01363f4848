import {TEST_ACCOUNTS, TEST_ORGANIZER_ID} from '../testAccounts.js';
import type {SeedContext} from './seedStep.js';

export async function seedOrganizers({database}: SeedContext): Promise<void> {
  await database.query(
    `INSERT INTO organizers (id, name, type, province, city, address_text, lat, lng, owner_user_id, status)
     VALUES ($1, 'Jingyun One-Loft', 'oneLoft', 'Beijing', 'Tongzhou', '18 Chaobai Road, Xiji', 39.8, 116.8, $2, 'approved')`,
    [TEST_ORGANIZER_ID, TEST_ACCOUNTS.organizer.id],
  );
  await database.query(
    `UPDATE users SET role = 'organizer', organizer_id = $1 WHERE id = $2`,
    [TEST_ORGANIZER_ID, TEST_ACCOUNTS.organizer.id],
  );
}
