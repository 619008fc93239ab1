import type { LivingConditions } from '@zaure/domain/livingConditions';

/** Answers that are typical of each kind of property. */
export const SAMPLE_CONDITIONS = {
  servicedFlat: {
    gridPowerHours: 18,
    backupPowerSource: 'generator_and_inverter',
    backupPowerHours: 6,
    meterType: 'included',
    waterSource: 'treated_borehole',
    floodFrequency: 'never',
  },
  hotel: {
    gridPowerHours: 14,
    backupPowerSource: 'generator',
    backupPowerHours: 10,
    meterType: 'included',
    waterSource: 'treated_borehole',
  },
  estateHouse: {
    gridPowerHours: 20,
    backupPowerSource: 'generator',
    backupPowerHours: 4,
    meterType: 'prepaid',
    waterSource: 'borehole',
    floodFrequency: 'never',
  },
  nightGenerator: {
    gridPowerHours: 12,
    backupPowerSource: 'generator',
    backupPowerHours: 8,
    meterType: 'prepaid',
    waterSource: 'borehole',
    floodFrequency: 'after_heavy_rain',
  },
  solar: {
    gridPowerHours: 10,
    backupPowerSource: 'solar',
    meterType: 'prepaid',
    waterSource: 'borehole',
  },
  gridOnly: {
    gridPowerHours: 14,
    backupPowerSource: 'none',
    meterType: 'prepaid',
    waterSource: 'borehole',
    floodFrequency: 'never',
  },
} satisfies Record<string, Partial<LivingConditions>>;
