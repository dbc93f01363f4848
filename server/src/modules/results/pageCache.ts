import {hash} from 'node:crypto';
import {constants, gzipSync} from 'node:zlib';
import {LRUCache} from 'lru-cache';
import type {Database} from '../../database/pool.js';
import {createFieldError} from '../../http/problem.js';
import {getResultsVersion} from './queries.js';

const VERSION_TTL_MS = 100;
const MAX_RACE_COUNT = 10_000;
const MAX_PAGE_COUNT = 20_000;
const MAX_CACHE_SIZE_BYTES = 64 * 2 ** 20;

export interface SerializedPage {
  json: Buffer;
  gzippedJson: Buffer;
  etag: string;
}

interface PageRequest {
  raceId: string;
  minVersion: number;
  /** Identifies the page among those of one race and version. */
  pageKey: string;
  loadContent: () => Promise<object>;
}

export interface ResultPageCache {
  /**
   * Returns the content with a `resultsVersion` member. The version is read before the content, so the
   * content is never older than its version. Concurrent requests for one page share one `loadContent` call.
   */
  getPage(request: PageRequest): Promise<SerializedPage>;
}

function serializePage(page: object): SerializedPage {
  const json = Buffer.from(JSON.stringify(page));
  return {
    json,
    // At this level, compressing a page blocks the event loop for less time than passing it to the thread pool.
    gzippedJson: gzipSync(json, {level: constants.Z_BEST_SPEED}),
    // Weak, because both encodings share it.
    etag: `W/"${hash('sha1', json, 'base64url')}"`,
  };
}

export function createResultPageCache(database: Database): ResultPageCache {
  // Without ignoreFetchAbort, evicting or replacing an entry rejects the requests that await it.
  const versions = new LRUCache<string, number>({
    max: MAX_RACE_COUNT,
    ttl: VERSION_TTL_MS,
    ignoreFetchAbort: true,
    fetchMethod: raceId => getResultsVersion(database, raceId),
  });
  const pages = new LRUCache<string, SerializedPage, () => Promise<object>>({
    max: MAX_PAGE_COUNT,
    maxSize: MAX_CACHE_SIZE_BYTES,
    // A small Buffer retains the larger allocation that it is a view of.
    sizeCalculation: page =>
      page.json.buffer.byteLength + page.gzippedJson.buffer.byteLength,
    ignoreFetchAbort: true,
    fetchMethod: async (_key, _stalePage, {context: loadPage}) =>
      serializePage(await loadPage()),
  });

  async function resolveVersion(
    raceId: string,
    minVersion: number,
  ): Promise<number> {
    let version = await versions.forceFetch(raceId);
    if (version < minVersion) {
      version = await versions.forceFetch(raceId, {forceRefresh: true});
    }
    if (version < minVersion) {
      // The first refresh can join a running query that predates the commit of minVersion; the second cannot.
      version = await versions.forceFetch(raceId, {forceRefresh: true});
    }
    if (version < minVersion) {
      throw createFieldError({
        field: 'minVersion',
        code: 'tooLarge',
        limit: version,
        detail: `minVersion must be at most ${version}, received ${minVersion}`,
      });
    }
    return version;
  }

  return {
    async getPage({raceId, minVersion, pageKey, loadContent}) {
      const resultsVersion = await resolveVersion(raceId, minVersion);
      return pages.forceFetch(`${raceId}:${resultsVersion}:${pageKey}`, {
        context: async () => ({...(await loadContent()), resultsVersion}),
      });
    },
  };
}
