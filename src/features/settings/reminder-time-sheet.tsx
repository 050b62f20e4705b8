import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/ui/button';
import { Sheet } from '@/ui/sheet';

import { ChoiceField } from './choice-field';
import { DAY_PERIODS, formatMinute, formatTimeOfDay, type TimeOfDay } from './time-of-day';

const HOURS = Array.from({ length: 12 }, (_, index) => index + 1);
const MINUTES = Array.from({ length: 12 }, (_, index) => index * 5);

interface ReminderTimeSheetProps {
  initialTime: TimeOfDay;
  onSave: (time: TimeOfDay) => void;
  onClose: () => void;
}

export function ReminderTimeSheet({
  initialTime,
  onSave,
  onClose,
}: ReminderTimeSheetProps): ReactNode {
  const { t } = useTranslation();
  const [time, setTime] = useState(initialTime);
  const saveButton = (
    <Button
      label={t('settings.reminder.saveTime', { time: formatTimeOfDay(time, t) })}
      onPress={() => onSave(time)}
    />
  );

  return (
    <Sheet title={t('settings.reminder.time')} footer={saveButton} onClose={onClose}>
      <ChoiceField
        label={t('settings.reminder.period')}
        options={DAY_PERIODS}
        value={time.period}
        getOptionLabel={(period) => t(`settings.reminder.periods.${period}`)}
        onChange={(period) => setTime({ ...time, period })}
      />
      <ChoiceField
        label={t('settings.reminder.hour')}
        options={HOURS}
        value={time.hour}
        columnCount={6}
        getOptionLabel={String}
        onChange={(hour) => setTime({ ...time, hour })}
      />
      <ChoiceField
        label={t('settings.reminder.minute')}
        options={MINUTES}
        value={time.minute}
        columnCount={6}
        getOptionLabel={formatMinute}
        onChange={(minute) => setTime({ ...time, minute })}
      />
    </Sheet>
  );
}
