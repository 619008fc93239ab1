import {
  BACKUP_POWER_SOURCES,
  findStatedPower,
  FLOOD_FREQUENCIES,
  hasBackupPower,
  METER_TYPES,
  WATER_SOURCES,
  type BackupPowerSource,
  type LivingConditions,
} from '@zaure/domain/livingConditions';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Notice } from '../common/Notice';
import {
  BACKUP_POWER_LABELS,
  FLOOD_FREQUENCY_LABELS,
  METER_TYPE_LABELS,
  WATER_SOURCE_LABELS,
} from './conditionLabels';
import { OptionalChoiceField } from './OptionalChoiceField';
import { PowerHoursField } from './PowerHoursField';
import { formatStatedHours } from './powerLabels';

export interface ConditionQuestionsProps {
  conditions: LivingConditions;
  onChange(changes: Partial<LivingConditions>): void;
}

export function ConditionQuestions({
  conditions,
  onChange,
}: ConditionQuestionsProps): ReactElement {
  const power = findStatedPower(conditions);

  function changeBackupSource(backupPowerSource: BackupPowerSource | null): void {
    const backupPowerHours = hasBackupPower(backupPowerSource) ? conditions.backupPowerHours : null;
    onChange({ backupPowerSource, backupPowerHours });
  }

  return (
    <View className="gap-5">
      <PowerHoursField
        label="Hours of grid power a day"
        value={conditions.gridPowerHours}
        onChange={(gridPowerHours) => onChange({ gridPowerHours })}
      />
      <OptionalChoiceField
        label="Backup power"
        options={BACKUP_POWER_SOURCES}
        formatOption={(source) => BACKUP_POWER_LABELS[source]}
        value={conditions.backupPowerSource}
        onChange={changeBackupSource}
      />
      {hasBackupPower(conditions.backupPowerSource) && (
        <PowerHoursField
          label="Hours that the backup adds a day"
          value={conditions.backupPowerHours}
          onChange={(backupPowerHours) => onChange({ backupPowerHours })}
        />
      )}
      {power && (
        <Notice
          icon="flash-outline"
          message={`Tenants see ${formatStatedHours(power)} of power a day, beside what your guests report.`}
        />
      )}
      <OptionalChoiceField
        label="Electricity meter"
        options={METER_TYPES}
        formatOption={(meterType) => METER_TYPE_LABELS[meterType]}
        value={conditions.meterType}
        onChange={(meterType) => onChange({ meterType })}
      />
      <OptionalChoiceField
        label="Water source"
        options={WATER_SOURCES}
        formatOption={(source) => WATER_SOURCE_LABELS[source]}
        value={conditions.waterSource}
        onChange={(waterSource) => onChange({ waterSource })}
      />
      <OptionalChoiceField
        label="Does the street flood?"
        options={FLOOD_FREQUENCIES}
        formatOption={(frequency) => FLOOD_FREQUENCY_LABELS[frequency]}
        value={conditions.floodFrequency}
        onChange={(floodFrequency) => onChange({ floodFrequency })}
      />
    </View>
  );
}
