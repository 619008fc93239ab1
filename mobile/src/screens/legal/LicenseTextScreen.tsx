import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import licenses from '../../../assets/licenses.json';
import { AppText } from '../../components/common/AppText';
import { ScrollBody } from '../../components/common/ScrollBody';
import { StackHeader } from '../../components/common/StackHeader';

export function LicenseTextScreen({ route }: StaticScreenProps<{ name: string }>): ReactElement {
  const { name } = route.params;
  const license = [...licenses.assets, ...licenses.packages].find((entry) => entry.name === name);

  return (
    <>
      <StackHeader title={name} />
      <ScrollBody>
        <AppText weight="bold">{license?.summary}</AppText>
        {license?.paragraphs.map((paragraph, index) => (
          <AppText key={index} selectable variant="small">
            {paragraph}
          </AppText>
        ))}
      </ScrollBody>
    </>
  );
}
