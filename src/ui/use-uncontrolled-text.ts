import { useEffect, useLayoutEffect, useRef, useState } from 'react';

export interface TextSelection {
  start: number;
  end: number;
}

interface UncontrolledText {
  textProps: { defaultValue: string } | { value: string; selection: TextSelection };
  /** Records the current text. It causes no render. */
  recordText(text: string): void;
  /** Sends the recorded text and `selection` to the input, by controlling it for one commit. */
  sendSelection(selection: TextSelection): void;
}

/**
 * Keeps `defaultValue` constant during typing, and makes it current whenever React Native writes it
 * over the typed text: with each new `selection`, and when a text attribute changes.
 * `attributesKey` identifies those attributes.
 */
export function useUncontrolledText(initialText: string, attributesKey: string): UncontrolledText {
  const textRef = useRef(initialText);
  const [sentText, setSentText] = useState(initialText);
  const [selection, setSelection] = useState<TextSelection | null>(null);

  useLayoutEffect(() => setSentText(textRef.current), [attributesKey]);

  useEffect(() => {
    // eslint-disable-next-line react-hooks/set-state-in-effect -- The input has applied `selection`.
    if (selection) setSelection(null);
  }, [selection]);

  return {
    textProps: selection ? { value: sentText, selection } : { defaultValue: sentText },
    recordText(text) {
      textRef.current = text;
    },
    sendSelection(newSelection) {
      setSentText(textRef.current);
      setSelection(newSelection);
    },
  };
}
