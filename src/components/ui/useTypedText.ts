import { useState } from 'react';
import type { TextInputProps } from 'react-native';

/**
 * Shows typed text until `value` has caught up with it. A sheet's portal delivers `value` late, and
 * a controlled input would meanwhile revert the text, dropping characters and moving the caret.
 */
export function useTypedText({ value = '', onChangeText }: TextInputProps) {
  const [previousValue, setPreviousValue] = useState(value);
  const [pendingTexts, setPendingTexts] = useState<string[]>([]);
  if (value !== previousValue) {
    // A value that was never typed, such as a cleared search, replaces the text.
    const typedIndex = pendingTexts.lastIndexOf(value);
    setPreviousValue(value);
    setPendingTexts(typedIndex === -1 ? [] : pendingTexts.slice(typedIndex + 1));
  }

  function handleTextChange(text: string) {
    setPendingTexts((texts) => [...texts, text]);
    onChangeText?.(text);
  }

  return { value: pendingTexts.at(-1) ?? value, onChangeText: handleTextChange };
}
