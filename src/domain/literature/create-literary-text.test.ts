import { createSampleLiterature } from '../../../test/fakes/sample-literature';
import { createLiteraryText } from './create-literary-text';

test('lists the most frequent technique first', () => {
  const sampleText = createSampleLiterature().loadText('sample-essay-umbrella');
  const annotations = ['metaphor', 'rhythm', 'rhythm'].map((technique, index) => ({
    start: index,
    end: index + 1,
    technique,
    note: '해설',
  }));

  expect(createLiteraryText({ ...sampleText, annotations }).techniques).toEqual([
    'rhythm',
    'metaphor',
  ]);
});
