import {randomUUID} from 'node:crypto';
import {readFile} from 'node:fs/promises';
import {Argument, type Command} from 'commander';
import {z} from 'zod';
import {runTransaction} from '../database/transaction.js';
import {createNotFoundError} from '../http/problem.js';
import {languageSchema, type Language} from '../http/schemas.js';
import {parseInput} from '../http/validation.js';
import {
  deleteNewsItem,
  upsertNewsItem,
  upsertNewsTranslation,
} from '../modules/news/publishing.js';
import {listNews} from '../modules/news/queries.js';
import {
  MAX_NEWS_IMAGE_COUNT,
  newsListQuerySchema,
  newsTextSchema,
  type NewsText,
} from '../modules/news/schemas.js';
import {deleteUnusedImages} from '../modules/uploads/cleanup.js';
import {storeImage} from '../modules/uploads/imageFiles.js';
import type {AdminContext} from './adminContext.js';
import {parseId} from './parseId.js';

interface TextOptions {
  title: string;
  bodyFile: string;
}

const imageOptionsSchema = z.object({
  cover: z.string().optional(),
  images: z.array(z.string()).max(MAX_NEWS_IMAGE_COUNT).default([]),
});

async function readNewsText({title, bodyFile}: TextOptions): Promise<NewsText> {
  // `fatal` refuses a file in another encoding, which would otherwise be published garbled.
  const body = new TextDecoder('utf-8', {fatal: true}).decode(
    await readFile(bodyFile),
  );
  return parseInput(newsTextSchema, {title, body});
}

/** Returns the id of the new item. */
async function publishPlatformNews(
  {database, imageStorage}: AdminContext,
  options: TextOptions,
): Promise<string> {
  const storeImageFile = async (path: string): Promise<string> =>
    storeImage(database, imageStorage, null, await readFile(path));

  const text = await readNewsText(options);
  const {cover, images} = parseInput(imageOptionsSchema, options);
  const coverUrl = cover === undefined ? null : await storeImageFile(cover);
  const imageUrls: string[] = [];
  for (const path of images) {
    imageUrls.push(await storeImageFile(path));
  }
  const newsId = randomUUID();
  await runTransaction(database, transaction =>
    upsertNewsItem(transaction, null, newsId, {...text, coverUrl, imageUrls}),
  );
  return newsId;
}

export function registerNewsCommands(
  program: Command,
  context: AdminContext,
): void {
  const {database, imageStorage, printLine, printRecords} = context;
  const news = program
    .command('news')
    .description('publish platform news and remove any news');

  news
    .command('list')
    .description('list the news that readers see, latest first')
    .option('--kind <kind>', 'organizer, platform or guide')
    .option('--organizer-id <id>', "list only this organizer's news")
    .option('--limit <count>', 'from 1 to 200', '50')
    .action(async (options: unknown) => {
      const {items} = await listNews(
        database,
        parseInput(newsListQuerySchema, options),
      );
      printRecords(
        items.map(({id, kind, organizerName, title, publishedAt}) => ({
          id,
          kind,
          organizerName,
          title,
          publishedAt,
        })),
      );
    });

  news
    .command('publish')
    .description('publish platform news')
    .requiredOption('--title <text>', 'the headline')
    .requiredOption('--body-file <path>', 'a UTF-8 text file')
    .option('--cover <path>', 'an image file')
    .option('--images <paths...>', 'image files to show after the text')
    .action(async (options: TextOptions) => {
      printLine(`Published ${await publishPlatformNews(context, options)}`);
    });

  news
    .command('translate <id>')
    .description('set the text of platform news for readers of one language')
    .addArgument(new Argument('<language>').choices(languageSchema.options))
    .requiredOption('--title <text>', 'the headline')
    .requiredOption('--body-file <path>', 'a UTF-8 text file')
    .action(async (id: string, language: Language, options: TextOptions) => {
      const newsId = parseId(id);
      await upsertNewsTranslation(
        database,
        newsId,
        language,
        await readNewsText(options),
      );
      printLine(`Saved the ${language} text of ${newsId}`);
    });

  news
    .command('remove <id>')
    .description("delete platform news, a guide or an organizer's news")
    .action(async (id: string) => {
      const newsId = parseId(id);
      const imageUrls = await deleteNewsItem(database, newsId);
      if (!imageUrls) {
        throw createNotFoundError('news item', newsId);
      }
      await deleteUnusedImages(database, imageStorage, imageUrls);
      printLine(`Removed ${newsId}`);
    });
}
