import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { EmptyView } from '../../components/common/EmptyView';
import { Menu } from '../../components/common/Menu';
import { Notice } from '../../components/common/Notice';
import { ScrollBody } from '../../components/common/ScrollBody';
import { Section } from '../../components/common/Section';
import { StackHeader } from '../../components/common/StackHeader';
import { HELP_ARTICLES, type HelpArticle } from '../../components/support/helpArticles';
import { SupportContactMenu, SupportEmailRow } from '../../components/support/SupportContactMenu';
import { useIsSignedIn } from '../../stores/sessionStore';

function ArticleBody({ article }: { article: HelpArticle }): ReactElement {
  const isSignedIn = useIsSignedIn();

  return (
    <ScrollBody>
      <AppText role="heading" variant="title">
        {article.title}
      </AppText>
      <Notice icon={article.icon} message={article.summary} />
      {article.paragraphs.map((paragraph) => (
        <AppText key={paragraph} selectable>
          {paragraph}
        </AppText>
      ))}
      <View className="pt-2">
        <Section title="Still need help?">
          {isSignedIn ? (
            <SupportContactMenu />
          ) : (
            <Menu>
              <SupportEmailRow />
            </Menu>
          )}
        </Section>
      </View>
    </ScrollBody>
  );
}

export function HelpArticleScreen({ route }: StaticScreenProps<{ slug: string }>): ReactElement {
  const navigation = useNavigation();
  const article = HELP_ARTICLES.find(({ slug }) => slug === route.params.slug);
  const openHelp = (): void => navigation.dispatch(StackActions.popTo('Help'));

  return (
    <>
      <StackHeader title={article?.topic ?? 'Help and support'} />
      {article ? (
        <ArticleBody article={article} />
      ) : (
        <EmptyView
          icon="compass"
          title="Not available"
          message="We could not find that article."
          action={{ label: 'See all help', onPress: openHelp }}
        />
      )}
    </>
  );
}
