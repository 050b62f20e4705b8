export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export const LANGUAGE_PREFERENCES = ['system', 'ko', 'en'] as const;
export const TEXT_SIZES = ['small', 'medium', 'large', 'extra-large'] as const;

export const MIN_DAILY_GOAL = 1;
export const MAX_DAILY_GOAL = 20;

type ThemePreference = (typeof THEME_PREFERENCES)[number];
type LanguagePreference = (typeof LANGUAGE_PREFERENCES)[number];
export type Language = Exclude<LanguagePreference, 'system'>;
type TextSize = (typeof TEXT_SIZES)[number];

export const TEXT_SCALES: Record<TextSize, number> = {
  small: 0.9,
  medium: 1,
  large: 1.15,
  'extra-large': 1.3,
};

export interface Settings {
  dailyGoal: number;
  theme: ThemePreference;
  language: LanguagePreference;
  manuscriptTextSize: TextSize;
  readerTextSize: TextSize;
  isReminderEnabled: boolean;
  reminderHour: number;
  reminderMinute: number;
  skipDialogue: boolean;
  disabledRuleIds: string[];
  /** The latest local date on which meeting the goal was announced. */
  acknowledgedGoalDate: string | null;
  /** The threshold of the highest title that was announced. */
  acknowledgedTitleThreshold: number;
  /** When a backup file was last written to a directory that the writer chose. */
  lastBackupSavedAt: string | null;
  adFree: boolean;
  lastPurchaseCheck: string | null;
}

export const DEFAULT_SETTINGS: Settings = {
  dailyGoal: MIN_DAILY_GOAL,
  theme: 'system',
  language: 'system',
  manuscriptTextSize: 'medium',
  readerTextSize: 'medium',
  isReminderEnabled: false,
  reminderHour: 21,
  reminderMinute: 0,
  skipDialogue: false,
  disabledRuleIds: [],
  acknowledgedGoalDate: null,
  acknowledgedTitleThreshold: 0,
  lastBackupSavedAt: null,
  adFree: false,
  lastPurchaseCheck: null,
};

export function resolveLanguage(
  preference: LanguagePreference,
  deviceLanguageCode: string,
): Language {
  if (preference !== 'system') return preference;
  return deviceLanguageCode === 'ko' ? 'ko' : 'en';
}
