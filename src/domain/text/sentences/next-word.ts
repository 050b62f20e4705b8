// Sticky patterns for the word that follows an apparent sentence end. Each list holds
// space-separated prefixes; $ stands for the end of the word and _ for a space.

function compilePrefixes(prefixLists: readonly string[]): RegExp {
  const alternatives = prefixLists.join(' ').replaceAll(' ', '|').replaceAll('_', ' ');
  return new RegExp(alternatives.replaceAll('$', '(?![가-힣])'), 'y');
}

const QUOTING_VERBS = [
  '하고$(?!_싶) 하고[는서]$ 하[곤며던니자]$ 하는$(?!_수_없) 하기[에도]$ 하면서 하[더드][니라] 하길래 하듯 하였 했',
  '싶[어은었다더습을지기]',
];

/** Punctuation, particles and quotatives, which start no sentence. */
export const BOUND_WORD = compilePrefixes([
  '[,:)\\]}”’」』] 이?라(?:고|며|면서|는|던|니|든지|거나)[도는요]?$ 란$',
  '(?:[며을를는의에로]|으로|에서|처럼)_',
]);

/** What follows a quotation, question or exclamation inside a sentence: “왜?” 하고 물었다. */
export const QUOTING_VERB = compilePrefixes([
  ...QUOTING_VERBS,
  '[고과]_ 등의?_ 한다$ 합니다$ 물었 묻[는고자]$ 묻는다 말했 말하[고며자] 외[쳤치] 소리[쳤치] 중얼',
]);

/** What follows a clause that has a final ending and no mark: 살다 보면, 늦을까 봐, 왔다 갔다. */
export const GOVERNING_WORD = compilePrefixes([
  ...QUOTING_VERBS,
  '[함해]$ 하[고면여겠네시셨셔신세는던더니죠] 하[지나게되]$ 하리[라니] 하거[늘나든] 함[은도을]$ 한[다들] 합니 할[까지] 할_?수 해[도두서요야봐]',
  '보[니면다고]$ 보니까 보[네아여였인입] 본다$ 봅니 봐[서요도]?$ 봤 못[해한하] 말[다고았까] 치[고면자더] 쳐도',
  '생각[하했해한합된됩] 여겼 여긴다 느[꼈낀껴] 믿[었는고] 판단[하했해한되] 가정[하해] 그랬[어다는더] 그러[는더]',
  '싶 카[더던는이] 안_카 정도 뿐 또는$ 혹은$ 이거[야지다] 이_말이 외에 버튼 누르 눌러 눌렀',
]);

/** Conjunctions that open a sentence and seldom join words. */
export const CONJUNCTION = compilePrefixes([
  '그래서 그런데 근데 그러나 하지만$ 그럼$ 아무튼 암튼 어쨌든 게다가',
]);
