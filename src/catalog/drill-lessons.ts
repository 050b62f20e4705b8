import type { DrillLesson } from '@/domain/drills/drill-lesson';
import type { DrillTechnique } from '@/domain/drills/drill-technique';

import lessons from '../../content/drill-lessons.json';

export function getDrillLesson(technique: DrillTechnique): DrillLesson {
  return lessons[technique];
}
