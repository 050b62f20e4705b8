const CODE_UNIT_COUNT = 0x10000;
const ALL_BITS = -1;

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
  // For each first code unit of a literal, a bit set of its second code units modulo 31. It rejects
  // most indexes without a Map lookup, which is the main cost in an interpreter such as Hermes.
  const secondUnitMasks = new Int32Array(CODE_UNIT_COUNT);

  function visitLiteralsAt(text: string, startIndex: number, visit: Visitor<Value>): void {
    let node: TrieNode<Value> | undefined = root;
    for (let index = startIndex; index < text.length; index += 1) {
      node = node.children.get(text.charCodeAt(index));
      if (node === undefined) return;
      node.values?.forEach((value) => visit(value, startIndex));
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
      const mask = literal.length === 1 ? ALL_BITS : 1 << (literal.charCodeAt(1) % 31);
      secondUnitMasks[firstUnit] = (secondUnitMasks[firstUnit] ?? 0) | mask;
    },

    scanText(text, visit) {
      let nextUnit = text.charCodeAt(0);
      for (let index = 0, length = text.length; index < length; index += 1) {
        const mask = secondUnitMasks[nextUnit] ?? 0;
        nextUnit = index + 1 < length ? text.charCodeAt(index + 1) : 0;
        if ((mask & (1 << (nextUnit % 31))) !== 0) visitLiteralsAt(text, index, visit);
      }
    },
  };
}
