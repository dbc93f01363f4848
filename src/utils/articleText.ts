export type ArticleBlock =
  | {kind: 'heading' | 'paragraph' | 'callout' | 'bulletItem'; text: string}
  | {kind: 'numberedItem'; text: string; ordinal: number};

const BLOCK_MARKERS = [
  {kind: 'heading', pattern: /^[#＃]+\s+/},
  {kind: 'bulletItem', pattern: /^[-*•]\s+/},
  // A Chinese keyboard types 》 on the key of >.
  {kind: 'callout', pattern: /^[>》]\s+/},
] as const;
// "3.5 km" and "1、2月" begin with numbers, not with list markers.
const ORDINAL_PATTERN = /^(\d{1,2})(?:\.\s+|、(?!\d)\s*)/;

const CHINESE_CHARACTERS_PATTERN = /[\u3400-\u9fff]/g;
const WORDS_PER_MINUTE = 200;
const CHINESE_CHARACTERS_PER_MINUTE = 300;

function parseLine(line: string): ArticleBlock {
  const marker = BLOCK_MARKERS.find(({pattern}) => pattern.test(line));
  if (marker) {
    return {kind: marker.kind, text: line.replace(marker.pattern, '')};
  }
  const ordinalMatch = ORDINAL_PATTERN.exec(line);
  return ordinalMatch
    ? {
        kind: 'numberedItem',
        text: line.replace(ORDINAL_PATTERN, ''),
        ordinal: Number(ordinalMatch[1]),
      }
    : {kind: 'paragraph', text: line};
}

/** Returns one block for each line of `body` that is not blank. */
export function parseArticleBody(body: string): ArticleBlock[] {
  return body
    .split('\n')
    .map(line => line.trim())
    .filter(Boolean)
    .map(parseLine);
}

export function estimateReadingMinutes(body: string): number {
  const characterCount = body.match(CHINESE_CHARACTERS_PATTERN)?.length ?? 0;
  const wordCount = body.split(/\s+/).length;
  return Math.ceil(
    characterCount / CHINESE_CHARACTERS_PER_MINUTE +
      wordCount / WORDS_PER_MINUTE,
  );
}
