import {readFile} from 'node:fs/promises';
import {storeImage} from '../../src/modules/uploads/imageFiles.js';
import {TEST_ACCOUNTS, TEST_ORGANIZER_ID} from '../testAccounts.js';
import {ORGANIZER_PROFILES} from './organizerProfiles.js';
import {createSeedId} from './seedId.js';
import type {SeedContext} from './seedStep.js';

type OrganizerKey = keyof typeof ORGANIZER_PROFILES;

export type SampleOrganizer = (typeof ORGANIZER_PROFILES)[OrganizerKey] & {
  id: string;
  ownerUserId: string;
};

function createSampleOrganizer(
  key: OrganizerKey,
  serial: number,
): SampleOrganizer {
  return {
    ...ORGANIZER_PROFILES[key],
    id: createSeedId(100 + serial),
    ownerUserId: createSeedId(120 + serial),
  };
}

/** Twelve approved organizers. The organizer test account owns `jingyun`. */
export const SAMPLE_ORGANIZERS: Record<OrganizerKey, SampleOrganizer> = {
  jingyun: {
    ...ORGANIZER_PROFILES.jingyun,
    id: TEST_ORGANIZER_ID,
    ownerUserId: TEST_ACCOUNTS.organizer.id,
  },
  haihe: createSampleOrganizer('haihe', 2),
  yanzhao: createSampleOrganizer('yanzhao', 3),
  chaobai: createSampleOrganizer('chaobai', 4),
  qilu: createSampleOrganizer('qilu', 5),
  daxing: createSampleOrganizer('daxing', 6),
  zhongyuan: createSampleOrganizer('zhongyuan', 7),
  langfang: createSampleOrganizer('langfang', 8),
  jinnan: createSampleOrganizer('jinnan', 9),
  fenghuang: createSampleOrganizer('fenghuang', 10),
  fenhe: createSampleOrganizer('fenhe', 11),
  bohai: createSampleOrganizer('bohai', 12),
};

/** The other organizers show the placeholder logo. */
const LOGO_KEYS: OrganizerKey[] = [
  'jingyun',
  'haihe',
  'yanzhao',
  'chaobai',
  'qilu',
  'daxing',
  'zhongyuan',
  'langfang',
  'jinnan',
  'fenghuang',
];

async function seedLogos({database, imageStorage}: SeedContext): Promise<void> {
  for (const key of LOGO_KEYS) {
    const {id, ownerUserId} = SAMPLE_ORGANIZERS[key];
    const bytes = await readFile(new URL(`logos/${key}.png`, import.meta.url));
    const logoUrl = await storeImage(
      database,
      imageStorage,
      ownerUserId,
      bytes,
    );
    await database.query('UPDATE organizers SET logo_url = $2 WHERE id = $1', [
      id,
      logoUrl,
    ]);
  }
}

export async function seedOrganizers(context: SeedContext): Promise<void> {
  const {database} = context;
  for (const [key, organizer] of Object.entries(SAMPLE_ORGANIZERS)) {
    await database.query(
      `INSERT INTO users (id, auth_subject, display_name) VALUES ($1, $2, $3)
       ON CONFLICT (id) DO NOTHING`,
      [organizer.ownerUserId, `${key}@loftline.test`, organizer.ownerName],
    );
    await database.query(
      `INSERT INTO organizers (id, name, type, province, city, address_text, lat, lng, intro,
         owner_user_id, follower_count, status)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, 'approved')`,
      [
        organizer.id,
        organizer.name,
        organizer.type,
        organizer.province,
        organizer.city,
        organizer.addressText,
        organizer.lat,
        organizer.lng,
        organizer.intro,
        organizer.ownerUserId,
        organizer.followerCount,
      ],
    );
    await database.query(
      `UPDATE users SET role = 'organizer', organizer_id = $1 WHERE id = $2`,
      [organizer.id, organizer.ownerUserId],
    );
  }
  await seedLogos(context);
}
