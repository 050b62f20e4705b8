import { createSampleLiterature } from '../../test/fakes/sample-literature';
import { createLiteratureSource } from './create-literature-source';

const samples = createSampleLiterature();
const TEXT_ID = 'sample-poem-snow';

function createJsonLoader(textJson: unknown = samples.loadText(TEXT_ID)) {
  return jest.fn((fileName) => (fileName === `${TEXT_ID}.json` ? textJson : samples.listTexts()));
}

test('lists the texts without loading a body', () => {
  const loadJson = createJsonLoader();

  expect(createLiteratureSource(loadJson).listTexts()).toEqual(samples.listTexts());
  expect(loadJson.mock.calls).toEqual([['index.json']]);
});

test('loads a text from the file named after its id', () => {
  const literature = createLiteratureSource(createJsonLoader());

  expect(literature.loadText(TEXT_ID)).toEqual(samples.loadText(TEXT_ID));
});

test.each(['missing', 'index'])('returns undefined for the unlisted id "%s"', (textId) => {
  expect(createLiteratureSource(createJsonLoader()).loadText(textId)).toBeUndefined();
});

test('rejects a generated file that has no body', () => {
  const loadJson = createJsonLoader({ ...samples.loadText(TEXT_ID), body: undefined });

  expect(() => createLiteratureSource(loadJson).loadText(TEXT_ID)).toThrow('body');
});
