import type { ReportTarget } from '@zaure/domain/moderation';
import { useState, type ReactElement } from 'react';
import { useSignInGuard } from '../../hooks/useSignInGuard';
import { useCurrentUser } from '../../stores/sessionStore';
import { CircleButton } from '../common/CircleButton';
import { TextButton } from '../common/TextButton';
import { REPORT_TARGET_DISPLAY } from './reportLabels';
import { ReportSheet } from './ReportSheet';

interface ReportButtonProps {
  target: ReportTarget;
  /** The author of the target sees no button. */
  authorId?: string;
  isIconOnly?: boolean;
}

export function ReportButton({
  target,
  authorId,
  isIconOnly = false,
}: ReportButtonProps): ReactElement | null {
  const user = useCurrentUser();
  const runSignedIn = useSignInGuard();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (user && user.id === authorId) return null;

  const buttonProps = {
    icon: 'flag-outline',
    color: 'textMuted',
    label: `Report this ${REPORT_TARGET_DISPLAY[target.type].noun}`,
    onPress: () => runSignedIn(() => setIsSheetOpen(true)),
  } as const;

  return (
    <>
      {isIconOnly ? (
        <CircleButton {...buttonProps} variant="plain" />
      ) : (
        <TextButton {...buttonProps} />
      )}
      {/* The key clears the form when a list recycles the row for another target. */}
      <ReportSheet
        key={target.id}
        target={target}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
