import { buildCorpus } from './corpus/build-corpus';
import { CorpusUnavailableError } from './corpus/corpus-errors';
import { runExpo } from './run-expo';

async function startPreview(): Promise<void> {
  try {
    await buildCorpus();
  } catch (error) {
    if (!(error instanceof CorpusUnavailableError)) throw error;
    console.warn(
      `${error.message}\nWithout an earlier corpus build, the preview starts on sample texts.`,
    );
  }
  runExpo(['start', 'dev', '--web', '--localhost', ...process.argv.slice(2)]);
}

startPreview().catch((error: unknown) => {
  console.error(String(error));
  process.exit(1);
});
