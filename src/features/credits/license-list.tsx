import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { LicenseEntry } from '@/catalog/licenses';
import { Divider } from '@/ui/divider';
import { Icon } from '@/ui/icon';
import { ListRow } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { VirtualList } from '@/ui/virtual-list';

import { ExternalLinkRow } from './external-link-row';

export function LicenseList({ entries }: { entries: LicenseEntry[] }): ReactNode {
  const { t } = useTranslation();
  const [openEntry, setOpenEntry] = useState<LicenseEntry | null>(null);
  return (
    <>
      <VirtualList
        data={entries}
        keyExtractor={(entry) => entry.name}
        estimatedItemSize={63}
        ItemSeparatorComponent={Divider}
        renderItem={({ item }) => (
          <ListRow
            label={item.name}
            description={item.license}
            accessory={<Icon icon={ChevronRight} size={18} color="textSecondary" />}
            onPress={() => setOpenEntry(item)}
          />
        )}
      />
      {openEntry && (
        <Sheet title={openEntry.name} onClose={() => setOpenEntry(null)}>
          {openEntry.text === null ? (
            <ExternalLinkRow
              label={t('read.credits.readLicense')}
              url={`https://spdx.org/licenses/${openEntry.license}.html`}
            />
          ) : (
            <Text variant="caption" color="textSecondary">
              {openEntry.text}
            </Text>
          )}
        </Sheet>
      )}
    </>
  );
}
