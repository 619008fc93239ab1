import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import type { ColorName } from '../../theme/colors';
import { SHADOWS } from '../../theme/shadows';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface ToastCardProps {
  icon: IconName;
  color: ColorName;
  message: string | undefined;
}

function ToastCard({ icon, color, message }: ToastCardProps): ReactElement {
  return (
    <View
      style={SHADOWS.floating}
      className="mx-4 flex-row items-center gap-2.5 self-stretch rounded-card border border-border bg-surface px-4 py-3.5">
      <Icon name={icon} color={color} />
      <AppText variant="small" weight="bold" className="flex-1">
        {message}
      </AppText>
    </View>
  );
}

const TOAST_RENDERERS: ToastConfig = {
  success: ({ text1 }) => <ToastCard icon="checkmark-circle" color="success" message={text1} />,
  info: ({ text1 }) => <ToastCard icon="information-circle" color="brand" message={text1} />,
  error: ({ text1 }) => <ToastCard icon="alert-circle" color="danger" message={text1} />,
};

// Keeps a toast clear of the header's back button.
const HEADER_OFFSET = 64;

export function ToastHost(): ReactElement {
  return <Toast config={TOAST_RENDERERS} topOffset={useSafeAreaInsets().top + HEADER_OFFSET} />;
}
