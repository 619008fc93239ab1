import type { LivingConditions } from '@zaure/domain/livingConditions';
import { useState, type ReactElement } from 'react';
import { AppText } from '../common/AppText';
import { PillButton } from '../common/PillButton';
import { SelectField } from '../common/SelectField';
import { Sheet } from '../common/Sheet';
import { CONDITION_DISPLAYS, countAnswers, NOT_STATED_LABEL } from './conditionLabels';
import { ConditionQuestions, type ConditionQuestionsProps } from './ConditionQuestions';
import { findPowerLabel } from './powerLabels';

/** "24h power · 4 of 5 answered". Undefined with no answer. */
function findAnswerSummary(conditions: LivingConditions): string | undefined {
  const answerCount = countAnswers(conditions);
  if (answerCount === 0) return undefined;
  const countLabel = `${answerCount} of ${CONDITION_DISPLAYS.length} answered`;
  const powerLabel = findPowerLabel(conditions);
  return powerLabel ? `${powerLabel} · ${countLabel}` : countLabel;
}

/** Takes one line of a form, and opens the questions in a sheet. */
export function LivingConditionsField(props: ConditionQuestionsProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);

  return (
    <>
      <SelectField
        label="Power, water and flooding (optional)"
        hint="Five questions that tenants always ask."
        icon="flash-outline"
        valueText={findAnswerSummary(props.conditions)}
        placeholder={NOT_STATED_LABEL}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        isFullHeight
        isOpen={isSheetOpen}
        onClose={closeSheet}
        title="Living conditions"
        footer={<PillButton label="Done" onPress={closeSheet} />}>
        <AppText variant="small" color="textMuted">
          Anything you skip reads “{NOT_STATED_LABEL}”. Tap an answer again to clear it.
        </AppText>
        <ConditionQuestions {...props} />
      </Sheet>
    </>
  );
}
