import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { PieceSession } from '@/services/pieces/piece-session';
import { TextInput } from '@/ui/text-input';

import { useInputBinding } from './use-input-binding';

interface TitleInputProps {
  session: PieceSession;
  onFocus: () => void;
  onSubmit: () => void;
}

export function TitleInput({ session, onFocus, onSubmit }: TitleInputProps): ReactNode {
  const { t } = useTranslation();
  const binding = useInputBinding(session, 'title');
  return (
    <TextInput
      key={binding.key}
      aria-label={t('editor.title')}
      variant="title"
      multiline
      scrollEnabled={false}
      defaultValue={binding.defaultValue}
      placeholder={t('editor.title')}
      enterKeyHint="next"
      submitBehavior="submit"
      onBlur={() => void session.flush()}
      onChangeText={binding.changeText}
      onFocus={onFocus}
      onSubmitEditing={onSubmit}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({ input: { paddingTop: 6, paddingBottom: 6 } });
