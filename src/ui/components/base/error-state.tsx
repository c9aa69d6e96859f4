import type { ReactElement } from 'react';

import type { ButtonAction } from './button';
import { EmptyState } from './empty-state';

type ErrorStateProps = {
  title?: string;
  message?: string;
  onRetry?: () => void;
  secondaryAction?: ButtonAction;
};

export function ErrorState({
  title = 'Something went wrong',
  message = 'This page couldn’t be loaded.',
  onRetry,
  secondaryAction,
}: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      illustration="error"
      title={title}
      message={message}
      action={onRetry && { label: 'Try again', icon: 'retry', onPress: onRetry }}
      secondaryAction={secondaryAction}
    />
  );
}
