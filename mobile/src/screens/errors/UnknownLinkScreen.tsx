import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { EmptyView } from '../../components/common/EmptyView';
import { StackHeader } from '../../components/common/StackHeader';

/** Also opens for a notification whose path only a newer version of the app knows. */
export function UnknownLinkScreen(): ReactElement {
  const navigation = useNavigation();
  const openHome = (): void => navigation.navigate('Tabs', undefined, { pop: true });

  return (
    <>
      <StackHeader title="Not found" />
      <EmptyView
        icon="compass"
        title="We could not find that page"
        message="The link may be incomplete, or it may need a newer version of Zaure."
        action={{ label: 'Go home', onPress: openHome }}
      />
    </>
  );
}
