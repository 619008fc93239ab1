import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TONES, type Tone } from '../../theme/colors';
import { Icon, type IconName } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import type { TimelineStep } from './timelineSteps';

const STEP_MARKERS: Record<TimelineStep['state'], { tone: Tone; icon: IconName }> = {
  done: { tone: 'success', icon: 'checkmark' },
  waiting: { tone: 'warning', icon: 'time-outline' },
  upcoming: { tone: 'neutral', icon: 'key-outline' },
  stopped: { tone: 'danger', icon: 'close' },
};

export function BookingTimeline({ steps }: { steps: TimelineStep[] }): ReactElement {
  return (
    <View role="list">
      {steps.map(({ state, title, detail }, index) => {
        const { tone, icon } = STEP_MARKERS[state];
        const isLast = index === steps.length - 1;
        return (
          <View key={index} accessible role="listitem" className="flex-row gap-3">
            <View className="items-center">
              <View
                className={clsx(
                  'h-6 w-6 items-center justify-center rounded-full',
                  TONES[tone].backgroundClassName
                )}>
                <Icon name={icon} size={15} color={TONES[tone].color} />
              </View>
              {!isLast && <View className="w-0.5 flex-1 bg-border" />}
            </View>
            <ListRow
              title={title}
              subtitle={detail}
              className={clsx('flex-1', !isLast && 'pb-2.5')}
            />
          </View>
        );
      })}
    </View>
  );
}
