import { matchesAt } from './match-at';

// Each list holds space-separated suffixes. A consonant stands for any syllable that ends in it
// (ㅂ니다 matches 갑니다), and ^ for the start of the word.

/** Endings that are neither nouns nor connectives. */
const CERTAIN_ENDINGS = [
  'ㅂ니다 ㅂ니까 ㅂ시다 ㅂ시오 죠',
  '[어아여해돼와워봐줘둬놔눠꿔져쳐켜려겨셔혀펴써서러라가나내래파퍼빠뻐커꺼싸짜](?<!^좋아)요',
  '[에예네세군데게께지까고구든걸니만면]요 ㄴ대요 ㅆ대요 [없좋하]대요 ^[자사타]요',
  'ㅆ다 ㄴ다 [가-힣]이다 [없같좋싫싶많않]다 아니다 [렵쉽겁럽롭깝엽맙]다',
  // Chat spellings and dialects
  '니당 ㅆ당 [어아해네세에예구게][용욤염욧] [어네세에]여 [어네세]유 [이하겠]쥬 [니심]더 니데이',
];

/** Endings that also close a clause inside a sentence: 무엇일까 한참 생각했다. */
const LIKELY_ENDINGS = [
  '[가-힣]{2}(?<![어아려져쳐여러])다 [가-힣]요 [거크쁘프르싸짜멀길들춥덥맵넓좁작높낮짧찮맞]다',
  'ㅆ(?<!있)어 ㅆ[네지냐니군] [하이좋없같많되]네 ㄹ까 구나 더라 더군 잖아 [거이니]야 [느으이하]냐',
  '[더드]라[고구] 구먼 구만 [당랑]께 ㅆ[노능]교 ㅆ노 ㅆ데이 ㅆ슈 [수우]꽈 ㅆ수다',
];

/** The past and future endings of notes and reviews, which no noun has: 배송 빨랐음. */
const TENSED_NOMINAL_ENDINGS = ['ㅆ(?<!있)음'];

/** The other endings of notes and reviews: 포장 깔끔함. */
const NOMINAL_ENDINGS = [
  ...TENSED_NOMINAL_ENDINGS,
  '[있없같좋싫싶많않찮맞먹받]음 [함됨줌봄옴] [해어아워]짐 [가-힣]임 아님 모름 [는은한인]듯',
];

/** Endings that are as often a connective or part of a noun. */
const POSSIBLE_ENDINGS = [
  '[가-힣]다 냐 시오 ㅆ[소나어] [는은인한던닌]가 [어아해하마]라 [하보가말두주내먹쓰이리]자 만나자',
  '[없싶먹들늦싫읽넓깊멀길적웃씻입믿넣열풀울걸물불붙줄]어',
  '[좋않찮많같맞받높작알맑밝낡짧앉낮좁살놀팔남참잡찾닫놓]아 [없하이좋되]지 ㄹ[게께래걸] 거든',
  '[해돼줘봐워져려겨쳐써뻐] [바나]빠 [아고]파 ㄹ[라러] ^[가와자사커마] [나어아라려][가와]',
];

/** Endings with which chat trails off: 맛있는데ㅠㅠ. */
const TRAILING_ENDINGS = ['[는은던한인]데 [라다]고 [네지까야듯음임용당구군걸삼셈]'];

/** Nouns, particles and connectives whose last syllables look like an ending. */
const LOOK_ALIKES = [
  '[필중수개주소강동민담풍월화목금토일]요 ^고요 대중가요',
  '[가-힣](?<![나가까])보다 마다 바다 게다 에다 어쩌다 캐나다 사이다 베란다 [아어]젠다 우간다 르완다 ^혼다',
  '[포결명]함 [관물편지]함 [누친더]구나 ^[위의통대인관비올피손]해 [우배고격]려',
  '^[봄줌] 한줌 [돌새늦]봄 [게모책타레네담신선주위부직삭설]임',
];

const FINAL_CONSONANTS = 'ㄱㄲㄳㄴㄵㄶㄷㄹㄺㄻㄼㄽㄾㄿㅀㅁㅂㅄㅅㅆㅇㅈㅊㅋㅌㅍㅎ';
const OPEN_SYLLABLE_COUNT = 19 * 21;

function buildSyllableClass(finalConsonant: string): string {
  const firstCode = '각'.charCodeAt(0) + FINAL_CONSONANTS.indexOf(finalConsonant);
  const syllables = Array.from({ length: OPEN_SYLLABLE_COUNT }, (_, index) =>
    String.fromCharCode(firstCode + index * (FINAL_CONSONANTS.length + 1)),
  );
  return `[${syllables.join('')}]`;
}

function compileSuffixes(suffixLists: readonly string[]): RegExp {
  const alternatives = suffixLists
    .join(' ')
    .replaceAll(' ', '|')
    .replaceAll('^', '(?<![가-힣])')
    .replace(/[ㄱ-ㅎ]/g, buildSyllableClass);
  return new RegExp(`(?<=${alternatives})`, 'y');
}

const CERTAIN = compileSuffixes(CERTAIN_ENDINGS);
const LIKELY = compileSuffixes(LIKELY_ENDINGS);
const TENSED_NOMINAL = compileSuffixes(TENSED_NOMINAL_ENDINGS);
const NOMINAL = compileSuffixes(NOMINAL_ENDINGS);
const POSSIBLE = compileSuffixes(POSSIBLE_ENDINGS);
const TRAILING = compileSuffixes(TRAILING_ENDINGS);
const LOOK_ALIKE = compileSuffixes(LOOK_ALIKES);

/** The more the context suggests a sentence end, the more endings count as one. */
const ENDINGS_BY_CONTEXT = {
  punctuatedLine: [CERTAIN, TENSED_NOMINAL],
  unpunctuatedLine: [CERTAIN, LIKELY, NOMINAL],
  endOfFullSentence: [CERTAIN, LIKELY, POSSIBLE],
  beforeMark: [CERTAIN, LIKELY, NOMINAL, POSSIBLE, TRAILING],
};

type EndingContext = keyof typeof ENDINGS_BY_CONTEXT;

const UNMARKED_ENDINGS = [...CERTAIN_ENDINGS, ...LIKELY_ENDINGS, ...NOMINAL_ENDINGS];

/** A lookbehind for the endings that can close a sentence with no mark after them. */
export const UNMARKED_ENDING = compileSuffixes(UNMARKED_ENDINGS);

/** Character class body: the last syllables of `UNMARKED_ENDING`, a cheap first test for it. */
export const UNMARKED_FINAL_SYLLABLES = UNMARKED_ENDINGS.flatMap(
  (suffixes) => suffixes.match(/[가-힣](?= |$)|[가-힣]+(?=\](?: |$))/g) ?? [],
).join('');

/** Tests whether the word that ends at `wordEnd` has an ending that is final in `context`. */
export function hasFinalEnding(text: string, wordEnd: number, context: EndingContext): boolean {
  return (
    ENDINGS_BY_CONTEXT[context].some((endings) => matchesAt(endings, text, wordEnd)) &&
    !matchesAt(LOOK_ALIKE, text, wordEnd)
  );
}
