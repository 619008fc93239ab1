import type {
  BackupPowerSource,
  FloodFrequency,
  LivingConditions,
  MeterType,
  PowerSupply,
  WaterSource,
} from '@zaure/domain/livingConditions';
import { formatCount } from '@zaure/domain/text';
import { preventBreakAfterNumbers } from '../../lib/noBreakText';
import type { IconName } from '../common/Icon';

export const NOT_STATED_LABEL = 'Not stated';

export const BACKUP_POWER_LABELS: Record<BackupPowerSource, string> = {
  none: 'None',
  generator: 'Generator',
  inverter: 'Inverter',
  solar: 'Solar',
  generator_and_inverter: 'Generator and inverter',
};

export const METER_TYPE_LABELS: Record<MeterType, string> = {
  prepaid: 'Prepaid',
  postpaid: 'Postpaid',
  shared: 'Shared',
  estimated: 'Estimated billing',
  included: 'Bill included',
};

export const WATER_SOURCE_LABELS: Record<WaterSource, string> = {
  borehole: 'Borehole',
  treated_borehole: 'Treated borehole',
  mains: 'Water board',
  tanker: 'Tanker',
  well: 'Well',
};

export const FLOOD_FREQUENCY_LABELS: Record<FloodFrequency, string> = {
  never: 'Never',
  after_heavy_rain: 'After heavy rain',
  often: 'Often',
};

interface ConditionDisplay {
  label: string;
  icon: IconName;
  /** Returns null for an unanswered question. */
  formatAnswer(conditions: LivingConditions): string | null;
}

function formatGridPower({ gridPowerHours }: PowerSupply): string | null {
  if (gridPowerHours === null) return null;
  return gridPowerHours === 0 ? 'None' : `About ${formatCount(gridPowerHours, 'hour')}`;
}

function formatBackupPower({ backupPowerSource, backupPowerHours }: PowerSupply): string | null {
  if (backupPowerSource === null) return null;
  const sourceLabel = BACKUP_POWER_LABELS[backupPowerSource];
  if (backupPowerHours === null) return sourceLabel;
  return preventBreakAfterNumbers(`${sourceLabel}, ${formatCount(backupPowerHours, 'hour')}`);
}

export const CONDITION_DISPLAYS: ConditionDisplay[] = [
  { label: 'Grid power', icon: 'bulb-outline', formatAnswer: formatGridPower },
  { label: 'Backup', icon: 'battery-charging-outline', formatAnswer: formatBackupPower },
  {
    label: 'Meter',
    icon: 'speedometer-outline',
    formatAnswer: ({ meterType }) => meterType && METER_TYPE_LABELS[meterType],
  },
  {
    label: 'Water',
    icon: 'water-outline',
    formatAnswer: ({ waterSource }) => waterSource && WATER_SOURCE_LABELS[waterSource],
  },
  {
    label: 'Street floods',
    icon: 'rainy-outline',
    formatAnswer: ({ floodFrequency }) => floodFrequency && FLOOD_FREQUENCY_LABELS[floodFrequency],
  },
];

export function countAnswers(conditions: LivingConditions): number {
  return CONDITION_DISPLAYS.filter(({ formatAnswer }) => formatAnswer(conditions)).length;
}
