import type { Fragments, RuleDefinition, RuleFile } from './rule-file-schema';
import type { StylePattern, WordingRule } from './style-rule';

/** `{NAME}` or `{하다}`. A quantifier such as `{0,8}` starts with a digit. */
const FRAGMENT_REFERENCE = /\{([A-Z_가-힣]+)\}/g;

type WordListEntry = [word: string, replacement: string | null];

function createFragmentExpander(fragments: Fragments): (source: string) => string {
  const expansions = new Map<string, string>();

  function expandFragment(name: string): string {
    const fragment = fragments[name];
    if (fragment === undefined) throw new ReferenceError(`Fragment {${name}} is not defined`);
    const expansion = expansions.get(name) ?? `(?:${expandSource([fragment].flat().join('|'))})`;
    expansions.set(name, expansion);
    return expansion;
  }

  function expandSource(source: string): string {
    return source.replace(FRAGMENT_REFERENCE, (_reference, name: string) => expandFragment(name));
  }

  return expandSource;
}

/** Returns the pattern source for `words` at the start of a word, with every space optional. */
function toLiteralSource(words: string): string {
  return `{START}«${words.replaceAll(' ', ' ?')}»`;
}

function createNounPattern([noun, replacement]: WordListEntry): StylePattern {
  return {
    source: `${toLiteralSource(noun)}(?<particle>{PARTICLE})`,
    replacement: replacement && `${replacement}{particle}`,
  };
}

/**
 * The last two syllables of `verb`, such as 하다, name the fragment that matches its forms. After a
 * bare noun the verb may end a compound (공동 개최하다), so only a passive in 지다 is replaced there.
 */
function createVerbPatterns([verb, replacement]: WordListEntry): StylePattern[] {
  const source = `${toLiteralSource(verb.slice(0, -2))}(?<ending>{${verb.slice(-2)}})`;
  if (replacement === null) return [{ source, replacement }];

  const template = `${replacement.slice(0, -1)}{ending}`;
  if (verb.endsWith('지다')) return [{ source, replacement: template }];
  return [
    { source: `{NOT_AFTER_NOUN}${source}`, replacement: template },
    { source, replacement: null },
  ];
}

function createPhrasePattern([phrase, replacement]: WordListEntry): StylePattern {
  return { source: `${toLiteralSource(phrase)}{END}`, replacement };
}

function listPatterns(definition: RuleDefinition): StylePattern[] {
  const { patterns = [], nouns = {}, verbs = {}, phrases = {} } = definition;
  return [
    ...patterns.map(({ source, replacement = null }) => ({ source, replacement })),
    ...Object.entries(nouns).map(createNounPattern),
    ...Object.entries(verbs).flatMap(createVerbPatterns),
    ...Object.entries(phrases).map(createPhrasePattern),
  ];
}

/** Converts the rule definitions of `ruleFiles` to rules, expanding word lists and `fragments`. */
export function buildWordingRules(
  ruleFiles: readonly RuleFile[],
  fragments: Fragments,
): WordingRule[] {
  const expandSource = createFragmentExpander(fragments);
  return ruleFiles.flatMap(({ category, rules }) =>
    rules.map((definition) => {
      const { id, title, explanation, hint, example, technique, minOccurrences = 1 } = definition;
      const patterns = listPatterns(definition).map(({ source, replacement }) => ({
        source: expandSource(source),
        replacement,
      }));
      return {
        id,
        category,
        title,
        explanation,
        hint,
        example,
        technique,
        minOccurrences,
        patterns,
      };
    }),
  );
}
