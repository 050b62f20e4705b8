const DAY_MS = 86_400_000;

/** Returns the days since 1970-01-01. YYYY-MM-DD parses as UTC, where every day has one length. */
export function toDayNumber(date: string): number {
  return Date.parse(date) / DAY_MS;
}

export function toIsoDate(dayNumber: number): string {
  return new Date(dayNumber * DAY_MS).toISOString().slice(0, 'YYYY-MM-DD'.length);
}
