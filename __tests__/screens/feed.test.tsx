import {screen, waitFor} from '@testing-library/react-native';
import {createUser} from '../../dev/api/accountApi';
import {createComment, createPost, OTHER_FANCIER} from '../../dev/api/feedApi';
import {createProblemResponse, handleOperation} from '../../dev/api/handler';
import type {Post} from '../../src/services/api/generated';
import {api, apiServer, requestLog, storeSession} from '../support/environment';
import {
  fillField,
  pressControl,
  renderApp,
  setDeviceState,
} from '../support/renderApp';

const POST_MENU = /^Options for the post/;

function storePost(fields: Partial<Post> = {}) {
  const post = createPost({text: 'First cup', ...fields});
  api.feed.records.posts = [post];
  return post;
}

it('asks a visitor who likes a post to sign in', async () => {
  storePost();
  await renderApp('circle');

  await pressControl('Like, 0 likes');

  expect(await screen.findByText('Sign in to Loftline')).toBeOnTheScreen();
});

it('opens the viewer at the pressed photo', async () => {
  storePost({
    photoUrls: ['/uploads/a.jpg', '/uploads/b.jpg', '/uploads/c.jpg'],
  });
  await renderApp('circle');

  await pressControl('Photo 2 of 3');

  expect(await screen.findByText('2 / 3')).toBeOnTheScreen();
});

it("lets an administrator delete another user's post", async () => {
  await storeSession({role: 'admin'});
  storePost();
  await renderApp('circle');

  await pressControl(POST_MENU);
  await pressControl('Delete post');
  await pressControl('Delete');

  await waitFor(() => expect(api.feed.records.posts).toEqual([]));
});

it('treats the malformed id of a truncated link as a missing post', async () => {
  apiServer.use(
    handleOperation('get', '/posts/{id}', () =>
      createProblemResponse(422, 'invalid', 'id'),
    ),
  );

  await renderApp('posts/00000000-00');

  expect(
    await screen.findByText('This post is not available'),
  ).toBeOnTheScreen();
});

describe('signed in', () => {
  beforeEach(() => storeSession());

  it("shows the server's like count without fetching the list again", async () => {
    const post = storePost();
    await renderApp('circle');
    await screen.findByText('First cup');
    post.likeCount = 6;

    await pressControl('Like, 0 likes');

    await screen.findByRole('button', {name: 'Remove like, 7 likes'});
    expect(
      requestLog.filter(entry => entry.startsWith('GET /posts?')),
    ).toHaveLength(1);
  });

  it('hides a post that its author deletes offline', async () => {
    storePost({author: createUser()});
    await renderApp('circle');
    await pressControl(POST_MENU);
    await setDeviceState({isOnline: false});

    await pressControl('Delete post');
    await pressControl('Delete');

    expect(await screen.findByText('No posts yet')).toBeOnTheScreen();
  });

  it('returns to the list after a post is deleted on its own screen', async () => {
    storePost({author: createUser()});
    await renderApp('circle');
    await pressControl('0 comments');

    await pressControl(POST_MENU);
    await pressControl('Delete post');
    await pressControl('Delete');

    expect(await screen.findByText('No posts yet')).toBeOnTheScreen();
  });

  it('opens a listed post offline and shows a new comment at once', async () => {
    storePost();
    await renderApp('circle');
    await screen.findByText('First cup');
    await setDeviceState({isOnline: false});
    await pressControl('0 comments');

    await fillField('Write a comment', 'Well deserved');
    await pressControl('Send comment');

    expect(await screen.findByText('Well deserved')).toBeOnTheScreen();
  });

  it("lets a post's author delete another user's comment", async () => {
    const post = storePost({author: createUser()});
    api.feed.records.comments = [createComment(post.id)];
    await renderApp(`posts/${post.id}`);

    await pressControl(/^Options for the comment/);
    await pressControl('Delete comment');
    await pressControl('Delete');

    await waitFor(() => expect(api.feed.records.comments).toEqual([]));
  });

  it('replaces a cached post that the server has deleted with a notice', async () => {
    storePost();
    await renderApp('circle');
    await screen.findByText('First cup');
    api.feed.records.posts = [];

    await pressControl('0 comments');

    expect(
      await screen.findByText('This post is not available'),
    ).toBeOnTheScreen();
  });

  it('sends a report with its reason', async () => {
    const post = storePost();
    await renderApp('circle');

    await pressControl(POST_MENU);
    await pressControl('Report post');
    await pressControl('Cruelty to animals', 'radio');

    await waitFor(() =>
      expect(api.feed.records.reports).toEqual([
        {targetType: 'post', targetId: post.id, reason: 'cruelty'},
      ]),
    );
  });

  it("hides a blocked user's posts", async () => {
    storePost();
    await renderApp('circle');

    await pressControl(POST_MENU);
    await pressControl('Block this person');
    await pressControl('Block');

    expect(await screen.findByText('No posts yet')).toBeOnTheScreen();
  });

  it('unblocks a user from the list', async () => {
    api.feed.records.blockedUsers = [OTHER_FANCIER];
    await renderApp('me/blocked');

    await pressControl('Unblock: Wang Xiulan');

    await waitFor(() => expect(api.feed.records.blockedUsers).toEqual([]));
  });

  it('follows a fancier from their profile', async () => {
    await renderApp(`users/${OTHER_FANCIER.id}`);

    await pressControl('Follow');

    await waitFor(() =>
      expect(api.account.records.follows).toMatchObject([
        {targetType: 'user', targetId: OTHER_FANCIER.id},
      ]),
    );
  });
});

it("shows the operator's contact in the privacy notice", async () => {
  await renderApp('privacy');

  expect(await screen.findByText('operator@example.com')).toBeOnTheScreen();
});
