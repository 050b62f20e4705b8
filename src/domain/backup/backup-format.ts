import * as z from 'zod/mini';

import { PIECE_STATUSES } from '../drafts/piece';
import { DRILL_TECHNIQUES } from '../drills/drill-technique';
import { GENRES } from '../genre';
import {
  LANGUAGE_PREFERENCES,
  MAX_DAILY_GOAL,
  MIN_DAILY_GOAL,
  TEXT_SIZES,
  THEME_PREFERENCES,
} from '../settings';
import { SLOT_KEYS } from '../skeleton';

export const BACKUP_FORMAT = 'writing-training-backup';
export const BACKUP_VERSION = 1;
export const MAX_BACKUP_BYTES = 100 * 1024 * 1024;

const id = z.string().check(z.minLength(1));
/** UTC with milliseconds, so that timestamps compare as strings. */
const timestamp = z.iso.datetime({ precision: 3 });
const localDate = z.iso.date();
const count = z.int().check(z.nonnegative());

export const backupHeaderSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int() });

const workSchema = z.object({
  id,
  title: z.string(),
  genre: z.enum(GENRES),
  createdAt: timestamp,
  updatedAt: timestamp,
});

const pieceSchema = z.object({
  id,
  workId: z.nullable(id),
  genre: z.enum(GENRES),
  status: z.enum(PIECE_STATUSES),
  orderIndex: count,
  title: z.string(),
  slots: z.array(z.object({ slotKey: z.enum(SLOT_KEYS), text: z.string() })),
  guide: z.nullable(z.string()),
  lastSlotKey: z.nullable(z.enum(SLOT_KEYS)),
  createdAt: timestamp,
  updatedAt: timestamp,
  finishedAt: z.nullable(timestamp),
});

/** Omits the purchase, which belongs to a store account, and `lastBackupSavedAt`. */
const settingsSchema = z.object({
  dailyGoal: z.int().check(z.gte(MIN_DAILY_GOAL), z.lte(MAX_DAILY_GOAL)),
  theme: z.enum(THEME_PREFERENCES),
  language: z.enum(LANGUAGE_PREFERENCES),
  manuscriptTextSize: z.enum(TEXT_SIZES),
  readerTextSize: z.enum(TEXT_SIZES),
  isReminderEnabled: z.boolean(),
  reminderHour: count.check(z.lte(23)),
  reminderMinute: count.check(z.lte(59)),
  skipDialogue: z.boolean(),
  disabledRuleIds: z.array(id),
  acknowledgedGoalDate: z.nullable(localDate),
  acknowledgedTitleThreshold: count,
});

export const backupSchema = z.extend(backupHeaderSchema, {
  version: z.literal(BACKUP_VERSION),
  createdAt: timestamp,
  settings: settingsSchema,
  works: z.array(workSchema),
  pieces: z.array(pieceSchema),
  flagDismissals: z.array(z.object({ pieceId: id, ruleId: id, textHash: id })),
  flagCounts: z.array(
    z.object({ pieceId: id, technique: z.enum(DRILL_TECHNIQUES), flagCount: count }),
  ),
  drillAttempts: z.array(
    z.object({
      id,
      drillId: id,
      technique: z.enum(DRILL_TECHNIQUES),
      answer: z.string(),
      passed: z.boolean(),
      at: timestamp,
      localDate,
    }),
  ),
  dailyLogs: z.array(
    z.object({ date: localDate, drillsDone: count, sentencesWritten: count, goalMet: z.boolean() }),
  ),
  readingStates: z.array(
    z.object({
      textId: id,
      paragraphIndex: count,
      readAt: z.nullable(timestamp),
      updatedAt: timestamp,
    }),
  ),
});

export type Backup = z.infer<typeof backupSchema>;
export type BackupPiece = z.infer<typeof pieceSchema>;
