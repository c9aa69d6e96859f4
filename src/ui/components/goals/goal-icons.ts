import type { GoalKind } from '@/models/goals/goal';
import type { IconName } from '@/ui/icons';

export const GOAL_ICONS: Record<GoalKind, IconName> = {
  doseAdherence: 'compounds',
  healthLogging: 'health',
};
