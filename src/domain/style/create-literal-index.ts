const FILTER_SIZE = 0x10000;
const HASH_MULTIPLIER = 251;

interface TrieNode<Value> {
  children: Map<number, TrieNode<Value>>;
  /** The values of the literals that end at this node. */
  values: Value[] | null;
}

type Visitor<Value> = (value: Value, startIndex: number) => void;

interface LiteralIndex<Value> {
  addLiteral(literal: string, value: Value): void;
  /** Calls `visit` for each occurrence of each literal in `text`, in order of `startIndex`. */
  scanText(text: string, visit: Visitor<Value>): void;
}

/** Creates a trie whose scan time depends on the text length, not on the number of literals. */
export function createLiteralIndex<Value>(): LiteralIndex<Value> {
  const root: TrieNode<Value> = { children: new Map(), values: null };
  // These filters reject most indexes without a Map lookup, the main cost in an interpreter such as
  // Hermes. They mark each literal of one code unit, and a hash of the first two of each other.
  const unitFilter = new Uint8Array(FILTER_SIZE);
  const pairFilter = new Uint8Array(FILTER_SIZE);

  function visitLiteralsAt(text: string, startIndex: number, visit: Visitor<Value>): void {
    let node: TrieNode<Value> | undefined = root;
    for (let index = startIndex; index < text.length; index += 1) {
      node = node.children.get(text.charCodeAt(index));
      if (node === undefined) return;
      if (node.values === null) continue;
      for (const value of node.values) visit(value, startIndex);
    }
  }

  return {
    addLiteral(literal, value) {
      let node = root;
      for (let index = 0; index < literal.length; index += 1) {
        const codeUnit = literal.charCodeAt(index);
        const child = node.children.get(codeUnit) ?? { children: new Map(), values: null };
        node.children.set(codeUnit, child);
        node = child;
      }
      node.values = [...(node.values ?? []), value];

      const firstUnit = literal.charCodeAt(0);
      if (literal.length === 1) unitFilter[firstUnit] = 1;
      else pairFilter[(firstUnit * HASH_MULTIPLIER + literal.charCodeAt(1)) % FILTER_SIZE] = 1;
    },

    scanText(text, visit) {
      let nextUnit = text.charCodeAt(0);
      for (let index = 0, length = text.length; index < length; index += 1) {
        const unit = nextUnit;
        nextUnit = index + 1 < length ? text.charCodeAt(index + 1) : 0;
        if (unitFilter[unit] || pairFilter[(unit * HASH_MULTIPLIER + nextUnit) % FILTER_SIZE]) {
          visitLiteralsAt(text, index, visit);
        }
      }
    },
  };
}
