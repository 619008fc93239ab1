import { object, type NumberSchema } from 'yup';
import { createEnumSchema, createIntegerSchema } from './validation';

const HOURS_PER_DAY = 24;
const MIN_POWER_REPORT_COUNT = 3;

export const BACKUP_POWER_SOURCES = [
  'none',
  'generator',
  'inverter',
  'solar',
  'generator_and_inverter',
] as const;
export type BackupPowerSource = (typeof BACKUP_POWER_SOURCES)[number];

export const METER_TYPES = ['prepaid', 'postpaid', 'shared', 'estimated', 'included'] as const;
export type MeterType = (typeof METER_TYPES)[number];

export const WATER_SOURCES = ['borehole', 'treated_borehole', 'mains', 'tanker', 'well'] as const;
export type WaterSource = (typeof WATER_SOURCES)[number];

export const FLOOD_FREQUENCIES = ['never', 'after_heavy_rain', 'often'] as const;
export type FloodFrequency = (typeof FLOOD_FREQUENCIES)[number];

/** The owner's answers, in hours a day. Null is unanswered. */
export interface PowerSupply {
  gridPowerHours: number | null;
  backupPowerSource: BackupPowerSource | null;
  /** Null unless hasBackupPower(backupPowerSource). */
  backupPowerHours: number | null;
}

/** The owner's answers. Null is unanswered. */
export interface LivingConditions extends PowerSupply {
  meterType: MeterType | null;
  waterSource: WaterSource | null;
  /** How often the street floods. */
  floodFrequency: FloodFrequency | null;
}

/** The hours of power a day that a listing's visible reviews report. */
export interface PowerReports {
  /** The median. Null while powerReportCount is below MIN_POWER_REPORT_COUNT. */
  reportedPowerHours: number | null;
  powerReportCount: number;
}

export interface StatedPower {
  hours: number;
  /** True when an unanswered question could add to hours. */
  isLowerBound: boolean;
}

export function createPowerHoursSchema(label: string): NumberSchema<number | null | undefined> {
  return createIntegerSchema(label, 0, HOURS_PER_DAY).nullable();
}

export const livingConditionsSchema = object({
  gridPowerHours: createPowerHoursSchema('the hours of grid power'),
  backupPowerSource: createEnumSchema('the backup power', BACKUP_POWER_SOURCES).nullable(),
  backupPowerHours: createPowerHoursSchema('the hours of backup power'),
  meterType: createEnumSchema('the meter type', METER_TYPES).nullable(),
  waterSource: createEnumSchema('the water source', WATER_SOURCES).nullable(),
  floodFrequency: createEnumSchema('how often the street floods', FLOOD_FREQUENCIES).nullable(),
});

export function hasBackupPower(source: BackupPowerSource | null): boolean {
  return source !== null && source !== 'none';
}

/** Adds grid and backup hours. Undefined when the owner stated neither. */
export function findStatedPower(supply: PowerSupply): StatedPower | undefined {
  const { gridPowerHours, backupPowerSource, backupPowerHours } = supply;
  if (gridPowerHours === null && backupPowerHours === null) return undefined;

  const hours = Math.min((gridPowerHours ?? 0) + (backupPowerHours ?? 0), HOURS_PER_DAY);
  const isBackupAnswered = backupPowerSource === 'none' || backupPowerHours !== null;
  const isComplete = gridPowerHours !== null && isBackupAnswered;
  // A lower bound of zero carries no information.
  if (hours === 0 && !isComplete) return undefined;
  return { hours, isLowerBound: !isComplete && hours < HOURS_PER_DAY };
}

/** Omits medianHours below MIN_POWER_REPORT_COUNT, where one outlier could determine it. */
export function toPowerReports(medianHours: number | null, reportCount: number): PowerReports {
  const isPublished = medianHours !== null && reportCount >= MIN_POWER_REPORT_COUNT;
  return {
    reportedPowerHours: isPublished ? Math.round(medianHours) : null,
    powerReportCount: reportCount,
  };
}
