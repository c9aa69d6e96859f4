import type { ReactElement } from 'react';

import { getUserMessage } from '@/models/errors';
import { Banner } from '@/ui/components/base';

import { TaskProgress } from './task-progress';

type TaskState = { progress: number | null; error: Error | null; reset?: () => void };

type TaskStatusProps = {
  label: string;
  task: TaskState;
  /** Shown for an error that is not a `UserFacingError`. */
  fallbackMessage?: string;
};

export function hasTaskStatus({ progress, error }: TaskState): boolean {
  return progress !== null || error !== null;
}

/** Shows a task's error or its progress, and nothing while it is idle. */
export function TaskStatus({ label, task, fallbackMessage }: TaskStatusProps): ReactElement {
  if (!task.error) return <TaskProgress label={label} progress={task.progress} />;
  return (
    <Banner
      tone="danger"
      message={getUserMessage(task.error, fallbackMessage)}
      onDismiss={task.reset}
    />
  );
}
