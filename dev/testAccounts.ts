/** The accounts that the development server seeds. */
export const TEST_EMAILS = {
  fancier: 'fancier@loftline.test',
  organizer: 'organizer@loftline.test',
  newcomer: 'newcomer@loftline.test',
};
