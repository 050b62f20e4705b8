import { escapeInlineMarkdown, escapeMarkdown } from './escape-markdown';
import { hasChapterHeadings, type WorkText } from './work-text';

export type ExportFormat = 'txt' | 'md';

interface Formatter {
  formatHeading(title: string, level: number): string;
  formatBody(body: string): string;
  sectionSeparator: string;
}

const FORMATTERS: Record<ExportFormat, Formatter> = {
  txt: {
    formatHeading: (title) => title,
    formatBody: (body) => body,
    // Two blank lines distinguish a chapter boundary from a slot boundary.
    sectionSeparator: '\n\n\n',
  },
  md: {
    formatHeading: (title, level) => `${'#'.repeat(level)} ${escapeInlineMarkdown(title)}`,
    formatBody: escapeMarkdown,
    sectionSeparator: '\n\n',
  },
};

/** Returns the content of an export file: the work's title, then each chapter under its title. */
export function formatWork(work: WorkText, format: ExportFormat): string {
  const { formatHeading, formatBody, sectionSeparator } = FORMATTERS[format];
  const sections = work.chapters.map(({ title, body }) =>
    hasChapterHeadings(work)
      ? `${formatHeading(title, 2)}\n\n${formatBody(body)}`
      : formatBody(body),
  );
  return `${[formatHeading(work.title, 1), ...sections].join(sectionSeparator)}\n`;
}
