/** Ids that the development server's seed assigns. Tests read these races and never change them. */
export const SEEDED_RACE_IDS = {
  liveFinal: '00000000-0000-4000-8000-000000000201',
  liveSprint: '00000000-0000-4000-8000-000000000202',
  clubClassic: '00000000-0000-4000-8000-000000000203',
  cancelled: '00000000-0000-4000-8000-000000000209',
  grandNational: '00000000-0000-4000-8000-000000000210',
  semiFinal: '00000000-0000-4000-8000-000000000211',
};
