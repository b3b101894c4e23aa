import { EmptyState } from './EmptyState';
import { getErrorMessage } from '../../api';

function getErrorContent(error) {
  if (error?.isUnreachable) {
    return {
      icon: 'cloud-off-outline',
      title: 'Can’t reach Turnout',
      message: 'This isn’t saved on your phone yet. Check your connection and try again.',
    };
  }
  const message = getErrorMessage(error);
  return error?.status === 404
    ? { icon: 'help-circle-outline', title: 'Not available', message }
    : { icon: 'alert-circle-outline', title: 'That didn’t load', message };
}

export function ErrorState({ error, onRetry, compact, style }) {
  return (
    <EmptyState
      plain
      {...getErrorContent(error)}
      actionLabel="Try again"
      actionIcon="refresh"
      onAction={() => onRetry()}
      compact={compact}
      style={style}
    />
  );
}
