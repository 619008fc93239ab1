import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { Pressable } from 'react-native';
import { playSelectionHaptic } from '../../lib/haptics';
import { BrandGradient } from '../common/BrandGradient';

interface SlotOptionProps {
  /** Read out by screen readers. */
  label: string;
  isSelected: boolean;
  isDisabled?: boolean;
  onSelect(): void;
  /** Text must be navy while isSelected, since it is then on the gradient. */
  children: ReactNode;
  className: string;
}

export function SlotOption({
  label,
  isSelected,
  isDisabled = false,
  onSelect,
  children,
  className,
}: SlotOptionProps): ReactElement {
  function handlePress(): void {
    playSelectionHaptic();
    onSelect();
  }

  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={handlePress}
      className={clsx(
        'items-center justify-center overflow-hidden bg-surfaceSubtle active:opacity-60',
        isDisabled && 'opacity-40',
        className
      )}>
      {isSelected && <BrandGradient direction="diagonal" className="absolute inset-0" />}
      {children}
    </Pressable>
  );
}
