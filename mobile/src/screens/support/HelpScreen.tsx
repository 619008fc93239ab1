import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Menu, MenuRow } from '../../components/common/Menu';
import { ScrollBody } from '../../components/common/ScrollBody';
import { Section } from '../../components/common/Section';
import { StackHeader } from '../../components/common/StackHeader';
import { HELP_ARTICLES, HELP_TOPICS } from '../../components/support/helpArticles';
import { HelpHero } from '../../components/support/HelpHero';
import { RecentTicketsSection } from '../../components/support/RecentTicketsSection';
import { SupportContactMenu } from '../../components/support/SupportContactMenu';

export function HelpScreen(): ReactElement {
  const navigation = useNavigation();

  return (
    <>
      <StackHeader title="Help and support" />
      <ScrollBody className="pt-0">
        <HelpHero />
        <View className="-mt-10 gap-6 px-6">
          <SupportContactMenu />
          <RecentTicketsSection />
          {HELP_TOPICS.map((topic) => (
            <Section key={topic} title={topic}>
              <Menu>
                {HELP_ARTICLES.filter((article) => article.topic === topic).map((article) => (
                  <MenuRow
                    key={article.slug}
                    icon={article.icon}
                    title={article.title}
                    onPress={() => navigation.navigate('HelpArticle', { slug: article.slug })}
                  />
                ))}
              </Menu>
            </Section>
          ))}
        </View>
      </ScrollBody>
    </>
  );
}
