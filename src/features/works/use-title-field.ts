import { type ComponentProps, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isBlank } from '@/domain/text/blank-text';
import type { TextField } from '@/ui/text-field';

interface TitleField {
  typedTitle: string;
  fieldProps: ComponentProps<typeof TextField>;
  /** Returns whether `typedTitle` is valid, and shows the field's error until it is. */
  validateTitle(): boolean;
}

/** The state of an uncontrolled work title field. */
export function useTitleField(initialTitle: string): TitleField {
  const { t } = useTranslation();
  const [typedTitle, setTypedTitle] = useState(initialTitle);
  const [wasValidated, setWasValidated] = useState(false);
  const isValid = !isBlank(typedTitle);

  return {
    typedTitle,
    fieldProps: {
      label: t('works.titleField.label'),
      placeholder: t('works.titleField.placeholder'),
      errorMessage: wasValidated && !isValid ? t('works.titleField.required') : undefined,
      defaultValue: initialTitle,
      returnKeyType: 'done',
      onChangeText: setTypedTitle,
    },
    validateTitle() {
      setWasValidated(true);
      return isValid;
    },
  };
}
