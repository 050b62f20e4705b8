import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CalendarDay } from '@/domain/progress/list-calendar-days';
import { useDateFormat } from '@/providers/use-date-format';
import { Text } from '@/ui/text';
import { RADII } from '@/ui/theme';
import { createThemedStyles } from '@/ui/theme-context';

const DAYS_PER_ROW = 14;

/** Manuscript paper (원고지) with one cell a day. The last of `days` is today. */
export function StreakCalendar({ days }: { days: readonly CalendarDay[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate } = useDateFormat();
  const [firstDay] = days;
  const rows = Array.from({ length: Math.ceil(days.length / DAYS_PER_ROW) }, (_, rowIndex) =>
    days.slice(rowIndex * DAYS_PER_ROW, (rowIndex + 1) * DAYS_PER_ROW),
  );
  const metCount = days.filter((day) => day.goalMet).length;
  const summary = t('growth.streak.calendar', { metCount, dayCount: days.length });
  const textLines = metCount === 0 ? t('growth.streak.emptyGridText').split('\n') : [];

  return (
    <View accessible role="img" aria-label={summary}>
      <View style={styles.paper}>
        {rows.map((row, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            {row.map((day, columnIndex) => (
              <CalendarCell
                key={day.date}
                goalMet={day.goalMet}
                isToday={day === days.at(-1)}
                character={textLines[rowIndex]?.[columnIndex]}
              />
            ))}
          </View>
        ))}
      </View>
      <View style={styles.axis}>
        <Text variant="caption" color="textSecondary">
          {firstDay && formatDate(firstDay.date)}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('common.time.today')}
        </Text>
      </View>
    </View>
  );
}

interface CalendarCellProps {
  goalMet: boolean;
  isToday: boolean;
  /** One character of the invitation that an empty calendar shows. */
  character?: string;
}

function CalendarCell({ goalMet, isToday, character }: CalendarCellProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.cell}>
      {(goalMet || isToday) && <View style={[styles.mark, goalMet && styles.filledMark]} />}
      {character !== undefined && (
        <Text variant="excerpt" scale={0.9} allowFontScaling={false} style={styles.character}>
          {character}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  paper: {
    gap: 5,
    paddingVertical: 5,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.accent,
  },
  row: { flexDirection: 'row', borderWidth: 1, borderLeftWidth: 0, borderColor: colors.gridLine },
  cell: {
    flex: 1,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderLeftWidth: 1,
    borderColor: colors.gridLine,
  },
  mark: {
    width: '52%',
    aspectRatio: 1,
    borderWidth: 1.25,
    borderRadius: RADII.pill,
    borderColor: colors.accent,
  },
  filledMark: { backgroundColor: colors.accent },
  character: { lineHeight: 17 },
  axis: { flexDirection: 'row', justifyContent: 'space-between', marginTop: 6 },
}));
