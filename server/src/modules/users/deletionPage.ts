/** `contactEmail` is validated as an email address at startup, so it holds no HTML syntax. */
export function renderDeletionPage(contactEmail: string): string {
  const contactLink = `<a href="mailto:${contactEmail}">${contactEmail}</a>`;
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>Delete your Loftline account</title>
<style>body {font: 18px/1.6 system-ui, sans-serif; max-width: 36em; margin: 2em auto; padding: 0 1em}</style>
<section>
  <h1>Delete your Loftline account</h1>
  <p>In the app, open Me, then Edit profile, then Delete account.
    Without the app, write to ${contactLink} from the address that you sign in with.</p>
  <p>Your profile, pigeons, lines, training releases, follows, posts, comments and photos are deleted for good.
    Results that organizers have published stay, without your claims.</p>
</section>
<section lang="zh-Hans">
  <h1>注销 Loftline 账号</h1>
  <p>请在应用中依次打开“我的”“编辑资料”“注销账号”。如果已卸载应用，请用登录邮箱发邮件至 ${contactLink}。</p>
  <p>您的资料、赛鸽、赛线、训放记录、关注、动态、评论和照片将被永久删除。赛事机构已公布的成绩会保留，但您的认领会被取消。</p>
</section>
</html>
`;
}
