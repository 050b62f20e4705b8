import { buildCorpus } from './corpus/build-corpus';

buildCorpus().then(
  (texts) => {
    const annotationCount = texts.flatMap((text) => text.annotations).length;
    console.log(`Built ${texts.length} texts with ${annotationCount} annotations.`);
  },
  (error: unknown) => {
    console.error(String(error));
    process.exit(1);
  },
);
