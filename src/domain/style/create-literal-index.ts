interface TrieNode<Value> {
  children: Map<number, TrieNode<Value>>;
  /** The values of the literals that end at this node. */
  values: Value[] | null;
}

export interface LiteralIndex<Value> {
  addLiteral(literal: string, value: Value): void;
  /** Calls `visit` for each occurrence of each literal in `text`, in order of `startIndex`. */
  scanText(text: string, visit: (value: Value, startIndex: number) => void): void;
}

/** Creates a trie whose scan time depends on the text length, not on the number of literals. */
export function createLiteralIndex<Value>(): LiteralIndex<Value> {
  const root: TrieNode<Value> = { children: new Map(), values: null };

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
    },

    scanText(text, visit) {
      for (let startIndex = 0; startIndex < text.length; startIndex += 1) {
        let node = root.children.get(text.charCodeAt(startIndex));
        for (let index = startIndex + 1; node !== undefined; index += 1) {
          if (node.values !== null) {
            for (const value of node.values) visit(value, startIndex);
          }
          node = index < text.length ? node.children.get(text.charCodeAt(index)) : undefined;
        }
      }
    },
  };
}
