import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../common/AppText';
import { Section } from '../common/Section';
import { TextButton } from '../common/TextButton';

const COLLAPSED_LINE_COUNT = 4;
// More characters than COLLAPSED_LINE_COUNT lines hold on the widest phone.
const MAX_UNCOLLAPSED_LENGTH = 240;

export function DescriptionSection({ description }: { description: string }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsible =
    description.length > MAX_UNCOLLAPSED_LENGTH ||
    description.split('\n').length > COLLAPSED_LINE_COUNT;

  return (
    <Section title="About this place">
      <View>
        <AppText numberOfLines={isCollapsible && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}>
          {description}
        </AppText>
        {isCollapsible && (
          <TextButton
            icon={isExpanded ? 'chevron-up' : 'chevron-down'}
            label={isExpanded ? 'Show less' : 'Read more'}
            onPress={() => setIsExpanded(!isExpanded)}
            className="-mb-3 self-start"
          />
        )}
      </View>
    </Section>
  );
}
