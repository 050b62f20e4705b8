import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from './icon';
import { IconButton } from './icon-button';
import { TextInput, type TextInputHandle } from './text-input';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, RADII } from './theme';
import { createThemedStyles } from './theme-context';

interface SearchFieldProps {
  /** The placeholder and the accessible name. */
  label: string;
  onChangeQuery: (query: string) => void;
  autoFocus?: boolean;
}

/** A query input. By default it takes focus when it mounts. */
export function SearchField({
  label,
  onChangeQuery,
  autoFocus = true,
}: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const inputRef = useRef<TextInputHandle>(null);
  const [hasQuery, setHasQuery] = useState(false);

  function changeQuery(query: string): void {
    setHasQuery(query !== '');
    onChangeQuery(query);
  }

  return (
    <View style={styles.field}>
      <Icon icon={Search} size={18} color="textSecondary" />
      <TextInput
        ref={inputRef}
        aria-label={label}
        autoCorrect={false}
        autoFocus={autoFocus}
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        onChangeText={changeQuery}
        placeholder={label}
        style={styles.input}
      />
      {hasQuery && (
        <IconButton
          icon={X}
          label={t('common.clearQuery')}
          color="textSecondary"
          onPress={() => inputRef.current?.replaceText('', 0)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 12,
    borderRadius: RADII.button,
    backgroundColor: colors.surfaceMuted,
  },
  input: { flex: 1, minWidth: 0, minHeight: MIN_TOUCH_SIZE },
}));
