import { EmptyState } from './EmptyState';

const ERROR_CONTENT = {
  icon: 'alert-circle-outline',
  tone: 'error',
  title: "This didn't load",
  message: 'Something went wrong. Try again in a moment.',
};

const OFFLINE_CONTENT = {
  icon: 'cloud-off-outline',
  tone: 'neutral',
  title: "You're offline",
  message: 'Connect to the internet, then try again.',
};

export function ErrorState({
  title,
  message,
  isOffline = false,
  onRetry,
  isRetrying = false,
  style,
}) {
  const content = isOffline ? OFFLINE_CONTENT : ERROR_CONTENT;
  return (
    <EmptyState
      icon={content.icon}
      tone={content.tone}
      title={title ?? content.title}
      message={message ?? content.message}
      action={
        onRetry && {
          label: 'Retry',
          icon: 'refresh',
          isPending: isRetrying,
          onPress: () => onRetry(),
        }
      }
      style={style}
    />
  );
}
