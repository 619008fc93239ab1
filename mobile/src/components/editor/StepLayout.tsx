import { MAX_PHOTO_COUNT, MIN_PHOTO_COUNT } from '@zaure/domain/listingDrafts';
import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { EDITOR_STEPS, type EditorStep } from '../../lib/editorSteps';
import { AppText } from '../common/AppText';
import { ScrollBody } from '../common/ScrollBody';

interface StepHeading {
  title: string;
  message: string;
}

const STEP_HEADINGS: Record<EditorStep, StepHeading> = {
  type: {
    title: 'What are you listing?',
    message: 'Six short steps. We save as you go.',
  },
  location: { title: 'Where is it?', message: 'Tenants see only the area until they book.' },
  details: { title: 'Describe the place', message: 'Say what a tenant would ask you first.' },
  photos: {
    title: 'Show the place',
    message: `Add ${MIN_PHOTO_COUNT} to ${MAX_PHOTO_COUNT} photos. The first is the cover.`,
  },
  price: { title: 'Set your price', message: 'You get all of it. Tenants pay our fee on top.' },
  review: { title: 'Review your listing', message: 'Scroll down to change anything.' },
};

function StepProgress({ step }: { step: EditorStep }): ReactElement {
  const stepNumber = EDITOR_STEPS.indexOf(step) + 1;

  return (
    <View
      accessible
      role="img"
      aria-label={`Step ${stepNumber} of ${EDITOR_STEPS.length}`}
      className="flex-row gap-1">
      {EDITOR_STEPS.map((name, index) => (
        <View
          key={name}
          className={clsx(
            'h-[5px] flex-1 rounded-full',
            index < stepNumber ? 'bg-azure' : 'bg-border'
          )}
        />
      ))}
    </View>
  );
}

interface StepLayoutProps {
  step: EditorStep;
  /** Replaces the step's own heading. */
  heading?: StepHeading;
  isProgressShown: boolean;
  footer: ReactNode;
  children: ReactNode;
}

export function StepLayout({
  step,
  heading = STEP_HEADINGS[step],
  isProgressShown,
  footer,
  children,
}: StepLayoutProps): ReactElement {
  // The key returns the scroll position to the top for each step.
  return (
    <ScrollBody key={step} footer={footer}>
      {isProgressShown && <StepProgress step={step} />}
      <View className="gap-0.5">
        <AppText role="heading" variant="title" numberOfLines={3}>
          {heading.title}
        </AppText>
        <AppText color="textMuted">{heading.message}</AppText>
      </View>
      {children}
    </ScrollBody>
  );
}
