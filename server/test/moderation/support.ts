import { becomeSeller, listNewItem } from '#test/market.ts';
import { ok } from '#test/server.ts';

export const report = (who, targetKind, targetId, more = {}) =>
  who.post('/reports', { targetKind, targetId, reason: 'This is a fake.', ...more });

export const decide = (moderator, { id }, action, reason) =>
  moderator.post(`/moderation/reports/${id}/decision`, { action, reason });

/** One of everything that can be reported, each with `word` in it, and a message to `reader`. */
export async function publishEverything(author, reader, word) {
  const photo = () => author.addPhoto();
  await ok(
    author.patch('/me', { displayName: `${word} name`, bio: `${word} bio`, avatarUrl: await photo() }),
  );
  const collection = await author.addCollection({ name: `${word} shelf`, coverUrl: await photo() });
  const item = await author.addItem(collection.id, { title: `${word} piece` });
  const listing = await listNewItem(await becomeSeller(author), {}, { title: `${word} offer` });
  const media = [{ url: await photo(), kind: 'photo' }];
  const post = await ok(author.post('/posts', { caption: `${word} caption`, media }));
  const story = await ok(author.post('/stories', { mediaUrl: await photo(), kind: 'photo' }));
  const chat = await ok(author.post('/conversations', { userId: reader.id }));
  const message = await ok(
    author.post(`/conversations/${chat.id}/messages`, {
      clientId: 'one',
      text: `${word} text`,
      imageUrl: await photo(),
    }),
  );
  const live = await ok(author.post('/lives', { title: `${word} live`, canStream: false }));
  return { user: author, collection, item, listing, post, story, live, message };
}
