import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import licenses from '../../../assets/licenses.json';
import { AppText } from '../../components/common/AppText';
import { ListRow } from '../../components/common/ListRow';
import { Menu } from '../../components/common/Menu';
import { ScrollBody } from '../../components/common/ScrollBody';
import { Section } from '../../components/common/Section';
import { StackHeader } from '../../components/common/StackHeader';
import { MAP_CREDIT } from '../../lib/mapAssets';

function LicenseMenu({ entries }: { entries: typeof licenses.packages }): ReactElement {
  const navigation = useNavigation();

  return (
    <Menu>
      {entries.map(({ name, summary }) => (
        <ListRow
          key={name}
          title={name}
          subtitle={summary}
          onPress={() => navigation.navigate('LicenseText', { name })}
          className="py-3"
        />
      ))}
    </Menu>
  );
}

export function LicensesScreen(): ReactElement {
  return (
    <>
      <StackHeader title="Open-source licences" />
      <ScrollBody className="gap-6 px-6 pt-5">
        <Section title="Map, places and type">
          <AppText variant="small" color="textMuted">
            {MAP_CREDIT}
          </AppText>
          <LicenseMenu entries={licenses.assets} />
        </Section>
        <Section title="Software">
          <LicenseMenu entries={licenses.packages} />
        </Section>
      </ScrollBody>
    </>
  );
}
