import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { PIECE_STATUSES } from '@/domain/drafts/piece';
import type { PieceContent } from '@/domain/drafts/piece-content';
import { DRILL_TECHNIQUES } from '@/domain/drills/drill-technique';
import { GENRES } from '@/domain/genre';
import { REVISION_REASONS } from '@/domain/revisions/revision';
import { LANGUAGE_PREFERENCES, TEXT_SIZES, THEME_PREFERENCES } from '@/domain/settings';
import { SLOT_KEYS } from '@/domain/skeleton';

const CASCADE = { onDelete: 'cascade' } as const;

export const works = sqliteTable('works', {
  id: text().primaryKey(),
  title: text().notNull(),
  searchTitle: text().notNull(),
  genre: text({ enum: GENRES }).notNull(),
  createdAt: text().notNull(),
  updatedAt: text().notNull(),
  deletedAt: text(),
});

export const pieces = sqliteTable(
  'pieces',
  {
    id: text().primaryKey(),
    workId: text().references(() => works.id, { onDelete: 'set null' }),
    genre: text({ enum: GENRES }).notNull(),
    status: text({ enum: PIECE_STATUSES }).notNull(),
    orderIndex: integer().notNull(),
    createdAt: text().notNull(),
    updatedAt: text().notNull(),
    finishedAt: text(),
    deletedAt: text(),
    /** True when the piece is in the trash as part of its work, and not as an item of its own. */
    isDeletedWithWork: integer({ mode: 'boolean' }).notNull().default(false),
    /** False until the writer has saved non-blank text. Such a draft is unlisted and temporary. */
    hasHeldText: integer({ mode: 'boolean' }).notNull(),
    characterCount: integer().notNull(),
    filledSlotCount: integer().notNull(),
    lastSlotKey: text({ enum: SLOT_KEYS }),
    title: text().notNull(),
    searchTitle: text().notNull(),
    displayTitle: text().notNull(),
    excerpt: text().notNull(),
    guide: text(),
  },
  (table) => [index('pieces_by_work').on(table.workId, table.orderIndex)],
);

export const slotTexts = sqliteTable(
  'slot_texts',
  {
    pieceId: text()
      .notNull()
      .references(() => pieces.id, CASCADE),
    slotKey: text({ enum: SLOT_KEYS }).notNull(),
    /** `null` when it would equal `text`. It comes first, so that a search reads only one of them. */
    searchText: text(),
    text: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.pieceId, table.slotKey] })],
);

/** The pieces that a trashed work returned to drafts. Restoring the work reattaches them. */
export const detachedPieces = sqliteTable('detached_pieces', {
  pieceId: text()
    .primaryKey()
    .references(() => pieces.id, CASCADE),
  workId: text()
    .notNull()
    .references(() => works.id, CASCADE),
  orderIndex: integer().notNull(),
  finishedAt: text(),
});

export const revisions = sqliteTable(
  'revisions',
  {
    id: integer().primaryKey({ autoIncrement: true }),
    pieceId: text()
      .notNull()
      .references(() => pieces.id, CASCADE),
    reason: text({ enum: REVISION_REASONS }).notNull(),
    characterCount: integer().notNull(),
    createdAt: text().notNull(),
    content: text({ mode: 'json' }).$type<PieceContent>().notNull(),
  },
  (table) => [index('revisions_by_piece').on(table.pieceId)],
);

/** For the last local date on which a piece was saved: the sentences that earn no credit. */
export const sentenceBaselines = sqliteTable('sentence_baselines', {
  pieceId: text()
    .primaryKey()
    .references(() => pieces.id, CASCADE),
  date: text().notNull(),
  /** The number of this piece's sentences already added to the daily log of `date`. */
  creditedCount: integer().notNull(),
  sentenceHashes: text({ mode: 'json' }).$type<string[]>().notNull(),
});

export const flagDismissals = sqliteTable(
  'flag_dismissals',
  {
    pieceId: text()
      .notNull()
      .references(() => pieces.id, CASCADE),
    ruleId: text().notNull(),
    textHash: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.pieceId, table.ruleId, table.textHash] })],
);

export const flagCounts = sqliteTable(
  'flag_counts',
  {
    pieceId: text()
      .notNull()
      .references(() => pieces.id, CASCADE),
    technique: text({ enum: DRILL_TECHNIQUES }).notNull(),
    flagCount: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.pieceId, table.technique] })],
);

export const drillAttempts = sqliteTable(
  'drill_attempts',
  {
    id: text().primaryKey(),
    drillId: text().notNull(),
    technique: text({ enum: DRILL_TECHNIQUES }).notNull(),
    passed: integer({ mode: 'boolean' }).notNull(),
    at: text().notNull(),
    localDate: text().notNull(),
    answer: text().notNull(),
  },
  (table) => [
    index('drill_attempts_by_drill').on(table.drillId, table.passed, table.at),
    index('drill_attempts_by_technique').on(table.technique, table.at),
  ],
);

export const dailyLogs = sqliteTable('daily_logs', {
  date: text().primaryKey(),
  drillsDone: integer().notNull(),
  sentencesWritten: integer().notNull(),
  goalMet: integer({ mode: 'boolean' }).notNull(),
});

export const readingStates = sqliteTable('reading_states', {
  textId: text().primaryKey(),
  paragraphIndex: integer().notNull(),
  readAt: text(),
  updatedAt: text().notNull(),
});

/** At most one row. Without it, `DEFAULT_SETTINGS` apply. */
export const settings = sqliteTable('settings', {
  id: integer().primaryKey(),
  dailyGoal: integer().notNull(),
  theme: text({ enum: THEME_PREFERENCES }).notNull(),
  language: text({ enum: LANGUAGE_PREFERENCES }).notNull(),
  manuscriptTextSize: text({ enum: TEXT_SIZES }).notNull(),
  readerTextSize: text({ enum: TEXT_SIZES }).notNull(),
  isReminderEnabled: integer({ mode: 'boolean' }).notNull(),
  reminderHour: integer().notNull(),
  reminderMinute: integer().notNull(),
  skipDialogue: integer({ mode: 'boolean' }).notNull(),
  disabledRuleIds: text({ mode: 'json' }).$type<string[]>().notNull(),
  acknowledgedGoalDate: text(),
  acknowledgedTitleThreshold: integer().notNull(),
  lastBackupSavedAt: text(),
  adFree: integer({ mode: 'boolean' }).notNull(),
  lastPurchaseCheck: text(),
});
