import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../common/AppText';
import type { IconName } from '../common/Icon';
import { IconIllustration } from '../common/IconIllustration';

interface PaymentOutcomeProps {
  icon: IconName;
  message: string;
  children: ReactNode;
}

export function PaymentOutcome({ icon, message, children }: PaymentOutcomeProps): ReactElement {
  return (
    <>
      <View className="items-center gap-5 py-2">
        <IconIllustration icon={icon} />
        <AppText role="alert" color="textMuted" className="text-center">
          {message}
        </AppText>
      </View>
      {children}
    </>
  );
}
