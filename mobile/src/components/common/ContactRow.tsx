import { CONTACT_NOUNS, type ContactKind } from '@zaure/domain/accounts';
import { formatPhoneNumber } from '@zaure/domain/identifiers';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { composeEmail, dialPhoneNumber } from '../../lib/contactApps';
import { formatEmail } from '../../lib/emailFormat';
import { CopyButton } from './CopyButton';
import { MenuRow } from './Menu';

const CONTACT_DISPLAY = {
  email: { icon: 'mail-outline', formatValue: formatEmail, openContactApp: composeEmail },
  phone: { icon: 'call-outline', formatValue: formatPhoneNumber, openContactApp: dialPhoneNumber },
} as const;

interface ContactRowProps {
  kind: ContactKind;
  value: string;
  /** With a title, `value` is shown as the subtitle. */
  title?: string;
}

/** A row of a Menu that starts an email or a call, with a button that copies `value`. */
export function ContactRow({ kind, value, title }: ContactRowProps): ReactElement {
  const { icon, formatValue, openContactApp } = CONTACT_DISPLAY[kind];
  const valueText = formatValue(value);

  return (
    <View className="-mr-3 flex-row items-center">
      <View className="flex-1">
        <MenuRow
          icon={icon}
          title={title ?? valueText}
          subtitle={title ? valueText : undefined}
          trailing={false}
          onPress={() => openContactApp(value)}
        />
      </View>
      <CopyButton name={CONTACT_NOUNS[kind]} text={value} />
    </View>
  );
}
