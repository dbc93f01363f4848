import {createInitialDraft} from '../../src/screens/feed/postForm';

const SAVED_DRAFT = {
  id: 'draft-id',
  text: 'What a day.',
  photos: [],
  pigeonId: null,
  isOrganizerPost: false,
};

it("appends a proposed text to the saved draft's", () => {
  const draft = createInitialDraft(SAVED_DRAFT, {text: 'Fourth of 3,286.'});

  expect(draft.text).toBe('What a day.\n\nFourth of 3,286.');
});

it('does not repeat a proposed text that the saved draft has', () => {
  const draft = createInitialDraft(SAVED_DRAFT, {text: 'What a day.'});

  expect(draft.text).toBe('What a day.');
});
