import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SHADOWS } from '../../theme/shadows';
import { Icon } from '../common/Icon';

function PinHead(): ReactElement {
  return (
    <View
      style={SHADOWS.floating}
      className="h-10 w-10 items-center justify-center rounded-full border-[3px] border-white bg-brandSolid">
      <Icon name="home" size={17} color="white" />
    </View>
  );
}

/** The dot is the view's centre and marks the point. The head is drawn above it. */
export function ExactPin(): ReactElement {
  return (
    <View accessible role="img" aria-label="Exact location" className="items-center pb-[50px]">
      <PinHead />
      <View className="h-2.5 w-[3px] bg-brand" />
      <View className="h-2.5 w-2.5 rounded-full border-2 border-white bg-brandSolid" />
    </View>
  );
}

export function ApproximatePin(): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label="Approximate location"
      className="h-24 w-24 items-center justify-center">
      <View className="absolute inset-0 rounded-full bg-azure opacity-25" />
      <PinHead />
    </View>
  );
}
