import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TEXT_SIZES } from '@/domain/settings';
import { useChangeSettings, useSettings } from '@/providers/use-settings';
import { SegmentedControl } from '@/ui/segmented-control';
import { InlineSheet } from '@/ui/sheet';

export function TextSizeSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { readerTextSize } = useSettings();
  const changeSettings = useChangeSettings();
  return (
    <InlineSheet title={t('read.reader.textSize')} onClose={onClose}>
      <SegmentedControl
        label={t('read.reader.textSize')}
        options={TEXT_SIZES}
        value={readerTextSize}
        getOptionLabel={(textSize) => t(`common.textSize.${textSize}`)}
        onChange={(textSize) => changeSettings({ readerTextSize: textSize })}
      />
    </InlineSheet>
  );
}
