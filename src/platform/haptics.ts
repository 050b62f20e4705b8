export type HapticEffect = 'success' | 'failure' | 'impact' | 'selection';

export interface Haptics {
  playEffect(effect: HapticEffect): void;
}
