const CODE_UNIT_COUNT = 0x10000;

interface TrieNode<Value> {
  children: Map<number, TrieNode<Value>>;
  /** The values of the literals that end at this node. */
  values: Value[] | null;
}

interface LiteralIndex<Value> {
  addLiteral(literal: string, value: Value): void;
  /** Calls `visit` for each occurrence of each literal in `text`, in order of `startIndex`. */
  scanText(text: string, visit: (value: Value, startIndex: number) => void): void;
}

function createNode<Value>(): TrieNode<Value> {
  return { children: new Map(), values: null };
}

/** Creates a trie whose scan time depends on the text length, not on the number of literals. */
export function createLiteralIndex<Value>(): LiteralIndex<Value> {
  // The first level is an array, because a Map lookup per character is slow in an interpreter.
  const roots = new Array<TrieNode<Value> | undefined>(CODE_UNIT_COUNT).fill(undefined);

  return {
    addLiteral(literal, value) {
      let node = roots[literal.charCodeAt(0)] ?? createNode<Value>();
      roots[literal.charCodeAt(0)] = node;
      for (let index = 1; index < literal.length; index += 1) {
        const codeUnit = literal.charCodeAt(index);
        const child = node.children.get(codeUnit) ?? createNode<Value>();
        node.children.set(codeUnit, child);
        node = child;
      }
      node.values = [...(node.values ?? []), value];
    },

    scanText(text, visit) {
      const { length } = text;
      for (let startIndex = 0; startIndex < length; startIndex += 1) {
        let node = roots[text.charCodeAt(startIndex)];
        for (let index = startIndex + 1; node; index += 1) {
          if (node.values) for (const value of node.values) visit(value, startIndex);
          node = index < length ? node.children.get(text.charCodeAt(index)) : undefined;
        }
      }
    },
  };
}
