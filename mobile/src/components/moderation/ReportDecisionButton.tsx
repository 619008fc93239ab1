import type { ReportDecision } from '@zaure/domain/moderation';
import type { ReactElement } from 'react';
import { useReportDecisionMutation } from '../../api/moderation';
import { useMutationSheet } from '../../hooks/useMutationSheet';
import { showToast } from '../../lib/toasts';
import { ConfirmationSheet } from '../common/ConfirmationSheet';
import { PillButton } from '../common/PillButton';

const DECISION_DISPLAY = {
  dismiss: {
    button: { label: 'Dismiss', variant: 'secondary' },
    sheet: {
      title: 'Dismiss this report?',
      message: 'It leaves the queue and does not count against the account. Nothing is removed.',
      confirmLabel: 'Dismiss report',
    },
    successMessage: 'The report is dismissed.',
  },
  resolve: {
    button: { label: 'Uphold', variant: 'tint' },
    sheet: {
      title: 'Uphold this report?',
      message:
        'It leaves the queue and counts against the account. To suspend the account, open it first.',
      confirmLabel: 'Uphold report',
    },
    successMessage: 'The report is upheld.',
  },
} as const;

interface ReportDecisionButtonProps {
  reportId: string;
  decision: ReportDecision;
}

export function ReportDecisionButton({
  reportId,
  decision,
}: ReportDecisionButtonProps): ReactElement {
  const display = DECISION_DISPLAY[decision];
  const decisionMutation = useReportDecisionMutation(reportId, decision);
  const sheet = useMutationSheet(decisionMutation);

  function handleDecided(): void {
    sheet.close();
    showToast('success', display.successMessage);
  }

  return (
    <>
      <PillButton {...display.button} isCompact onPress={sheet.open} className="flex-1" />
      <ConfirmationSheet
        {...sheet.props}
        {...display.sheet}
        variant="primary"
        onConfirm={() => decisionMutation.mutate(undefined, { onSuccess: handleDecided })}
      />
    </>
  );
}
