import FileCode from 'lucide-react-native/icons/file-code';
import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import type { ExportFormat } from '@/domain/works/format-work';
import { useServices } from '@/providers/services-context';
import { useAction } from '@/providers/use-action';
import { exportWork } from '@/services/works/export-work';
import type { WorkDetail } from '@/services/works/load-work-detail';
import { Button } from '@/ui/button';
import { MenuSheet } from '@/ui/menu-sheet';

const FORMAT_OPTIONS = [
  { format: 'txt', icon: FileText },
  { format: 'md', icon: FileCode },
] as const;

interface ExportButtonProps {
  work: WorkDetail;
  style: StyleProp<ViewStyle>;
}

export function ExportButton({ work, style }: ExportButtonProps): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const exportAction = useAction((format: ExportFormat) => exportWork(services, work.id, format), {
    errorMessage: t('works.export.failed'),
  });
  const draftCount = work.pieces.length - work.finishedPieceCount;

  return (
    <>
      <Button
        variant="secondary"
        icon={Share}
        label={t('works.export.action')}
        disabled={work.finishedPieceCount === 0}
        isBusy={exportAction.isPending}
        onPress={() => setIsSheetOpen(true)}
        style={style}
      />
      {isSheetOpen && (
        <MenuSheet
          title={t('works.export.question')}
          message={
            draftCount > 0 ? t('works.export.draftsOmitted', { count: draftCount }) : undefined
          }
          onClose={() => setIsSheetOpen(false)}
          items={FORMAT_OPTIONS.map(({ format, icon }) => ({
            icon,
            label: t(`works.export.${format}`),
            description: t(`works.export.${format}Description`),
            onSelect: () => exportAction.run(format),
          }))}
        />
      )}
    </>
  );
}
