/** A range of UTF-16 indexes. `end` is exclusive. */
export interface Span {
  start: number;
  end: number;
}
