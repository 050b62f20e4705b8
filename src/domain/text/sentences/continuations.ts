// Sticky patterns for the words that continue a sentence after an apparent end. Each list holds
// space-separated prefixes; $ stands for the end of the word and _ for a space.

function compilePrefixes(prefixLists: readonly string[]): RegExp {
  const alternatives = prefixLists.join(' ').replaceAll(' ', '|').replaceAll('_', ' ');
  return new RegExp(alternatives.replaceAll('$', '(?![가-힣])'), 'y');
}

const QUOTING_VERBS = [
  '하고$(?!_싶) 하고[는서]$ 하[며는던니자기]$ 하면서 하더[니라] 하길래 하듯 하였 했',
  '싶[어은었다더습을지기]',
];

/** Punctuation, particles and quotatives, which start no sentence. */
export const BOUND_WORD = compilePrefixes([
  '[,:)\\]}”’」』] 이?라(?:고|며|면서|는|던|니|든지|거나)[도는요]?$ 란$',
  '(?:고|며|[을를는의에과로]|으로|에서|처럼|등[의을이]?)$(?![!,~.])',
]);

/** What follows a quotation, question or exclamation inside a sentence: “왜?” 하고 물었다. */
export const QUOTING_VERB = compilePrefixes([
  ...QUOTING_VERBS,
  '한다$ 합니다$ 물었 묻[는고자]$ 묻는다 말했 말하[고며자] 외[쳤치] 소리[쳤치] 중얼',
]);

/** What follows a clause that has a final ending and no mark: 살다 보면, 늦을까 봐, 왔다 갔다. */
export const GOVERNING_WORD = compilePrefixes([
  ...QUOTING_VERBS,
  '[하한할함해]$ 하[고면여지겠네시셨셔신세는던더니여죠] 한[다들] 합니 할[까지수] 해[도서요야봐]',
  '보[니면다고]$ 보니까 보[네아여였인입] 본다$ 봅니 봐[서요도]?$ 봤 못[해한]$ 말[다고았까] 치[고면자더] 쳐도',
  '생각[하했해한합된됩] 여겼 여긴다 느[꼈낀껴] 믿[었는고] 판단[하했해한되] 가정[하해] 그[랬러][어다는더]',
  '싶 카[더던는이] 안_카 정도 뿐 또는$ 혹은$ 이거[야지다] 이_말이',
]);
