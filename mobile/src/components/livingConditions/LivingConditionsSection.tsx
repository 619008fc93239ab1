import {
  findStatedPower,
  type LivingConditions,
  type PowerReports,
} from '@zaure/domain/livingConditions';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { IconCircle } from '../common/IconCircle';
import { ListRow } from '../common/ListRow';
import { CONDITION_DISPLAYS, countAnswers, NOT_STATED_LABEL } from './conditionLabels';
import { findPowerComparison, formatStatedHours } from './powerLabels';

interface AnswerRowProps {
  label: string;
  icon: IconName;
  answer: string | null;
}

function AnswerRow({ label, icon, answer }: AnswerRowProps): ReactElement {
  return (
    <View accessible className="flex-row items-center gap-2.5">
      <Icon name={icon} size={18} color="brand" />
      <AppText variant="small" color="textMuted">
        {label}
      </AppText>
      <AppText
        variant="small"
        weight={answer ? 'bold' : 'medium'}
        color={answer ? 'text' : 'textMuted'}
        className="flex-1 text-right">
        {answer ?? NOT_STATED_LABEL}
      </AppText>
    </View>
  );
}

interface LivingConditionsSectionProps {
  listing: LivingConditions & PowerReports;
}

/** The hours of power, as stated and as reported, above each of the owner's answers. */
export function LivingConditionsSection({ listing }: LivingConditionsSectionProps): ReactElement {
  const power = findStatedPower(listing);
  const sourceLabel = power ? 'As stated by the owner' : NOT_STATED_LABEL;
  const powerComparison = findPowerComparison(listing);

  if (countAnswers(listing) === 0 && !powerComparison) {
    return (
      <ListRow
        title="Power, water and flooding"
        subtitle={NOT_STATED_LABEL}
        leading={<IconCircle icon="flash-outline" tone="neutral" />}
      />
    );
  }
  return (
    <View className="gap-3">
      <ListRow
        title={power ? `Power ${formatStatedHours(power)} a day` : 'Hours of power'}
        subtitle={powerComparison ?? sourceLabel}
        leading={<IconCircle icon="flash-outline" tone={power ? 'warning' : 'neutral'} />}
      />
      <View className="gap-2.5 rounded-card bg-surfaceSubtle px-3.5 py-3.5">
        {CONDITION_DISPLAYS.map(({ label, icon, formatAnswer }) => (
          <AnswerRow key={label} label={label} icon={icon} answer={formatAnswer(listing)} />
        ))}
      </View>
    </View>
  );
}
