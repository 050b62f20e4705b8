/** A group opener, a character class or one character, then an optional `?` quantifier. */
const TOKEN = /(\((?:\?:|\?<\w+>)?|\[[^\]]+\]|.)(\?)?/g;
const UNSUPPORTED_SYNTAX = /[\\.*+{}^$-]|\(\?<?[=!]/;

interface OpenGroup {
  /** The strings of the alternatives before the last `|`. */
  completed: string[];
  /** The strings of the alternative being read. */
  current: string[];
}

/**
 * Lists every string that `source` matches. `source` is a regular expression made of characters,
 * classes without ranges, groups, `|` and `?`.
 */
export function expandLiterals(source: string): string[] {
  if (UNSUPPORTED_SYNTAX.test(source)) {
    throw new SyntaxError(`A literal allows only characters, [], (), | and ?, got "${source}"`);
  }

  const outerGroups: OpenGroup[] = [];
  let group: OpenGroup = { completed: [], current: [''] };
  for (const [, token = '', quantifier] of source.matchAll(TOKEN)) {
    if (token.startsWith('(')) {
      outerGroups.push(group);
      group = { completed: [], current: [''] };
    } else if (token === '|') {
      group.completed.push(...group.current);
      group.current = [''];
    } else {
      let suffixes = token.startsWith('[') ? [...token.slice(1, -1)] : [token];
      if (token === ')') {
        suffixes = [...group.completed, ...group.current];
        group = outerGroups.pop() ?? group;
      }
      if (quantifier) suffixes.push('');
      group.current = group.current.flatMap((prefix) => suffixes.map((suffix) => prefix + suffix));
    }
  }
  return [...new Set([...group.completed, ...group.current])];
}
