export const TEST_ACCOUNTS = {
  fancier: {
    id: '00000000-0000-4000-8000-000000000001',
    email: 'fancier@loftline.test',
    displayName: 'Li Wei',
  },
  organizer: {
    id: '00000000-0000-4000-8000-000000000002',
    email: 'organizer@loftline.test',
    displayName: 'Zhao Min',
  },
  newcomer: {
    id: '00000000-0000-4000-8000-000000000003',
    email: 'newcomer@loftline.test',
    displayName: 'Sam Carter',
  },
};

/** The approved organizer that the organizer account owns. */
export const TEST_ORGANIZER_ID = '00000000-0000-4000-8000-000000000101';
