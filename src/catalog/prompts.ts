import { toDayNumber } from '@/domain/progress/day-number';

import prompts from '../../content/prompts.json';

interface DailyPrompt {
  subject: string;
  question: string;
}

/** Returns the prompt for the local `date` (YYYY-MM-DD). Consecutive dates go through all prompts. */
export function getDailyPrompt(date: string): DailyPrompt {
  const prompt = prompts.at(toDayNumber(date) % prompts.length);
  if (!prompt) throw new RangeError(`content/prompts.json has no prompt for date ${date}`);
  return prompt;
}
