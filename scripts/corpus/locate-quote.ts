// Prints the offsets and hash of each occurrence of a quote, for use in an annotation file.
import { hashText } from '@/domain/text/hash-text';

import { getDefaultCorpusOptions } from './corpus-options';
import { extractBody } from './extract-body';
import { readManifest } from './manifest';
import { readSource } from './read-source';

async function printQuoteSpans([textId, quote]: string[]): Promise<void> {
  if (!textId || !quote) throw new Error('expected two arguments: <id> "<quote>"');
  const options = getDefaultCorpusOptions();
  const entry = (await readManifest(options.literatureDirectory)).find(({ id }) => id === textId);
  if (!entry) throw new Error(`the manifest has no text with id "${textId}"`);

  const body = extractBody(entry, await readSource(entry.source, options));
  if (!body.includes(quote)) throw new Error(`quote "${quote}" does not occur in ${textId}`);
  for (let start = body.indexOf(quote); start !== -1; start = body.indexOf(quote, start + 1)) {
    console.log(JSON.stringify({ start, end: start + quote.length, hash: hashText(quote) }));
  }
}

const commandArguments = process.argv.slice(2).map((argument) => argument.normalize('NFC'));

printQuoteSpans(commandArguments).catch((error: unknown) => {
  console.error(String(error));
  process.exit(1);
});
