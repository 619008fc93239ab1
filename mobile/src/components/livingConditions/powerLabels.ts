import {
  findStatedPower,
  type PowerReports,
  type PowerSupply,
  type StatedPower,
} from '@zaure/domain/livingConditions';
import { formatCount } from '@zaure/domain/text';

export const CONSTANT_POWER_LABEL = '24-hour power';

/** "24 hours" or "at least 12 hours". */
export function formatStatedHours({ hours, isLowerBound }: StatedPower): string {
  const hoursText = formatCount(hours, 'hour');
  return isLowerBound ? `at least ${hoursText}` : hoursText;
}

/** "24h power" or "12h+ power", for cards. */
export function findPowerLabel(supply: PowerSupply): string | undefined {
  const power = findStatedPower(supply);
  if (!power) return undefined;
  if (power.hours === 0) return 'No power';
  return power.isLowerBound ? `${power.hours}h+ power` : `${power.hours}h power`;
}

/** "Owner says 24 hours. 4 guests say about 18." Undefined until the reports are published. */
export function findPowerComparison(listing: PowerSupply & PowerReports): string | undefined {
  const { reportedPowerHours, powerReportCount } = listing;
  if (reportedPowerHours === null) return undefined;

  const power = findStatedPower(listing);
  const guestsText = formatCount(powerReportCount, 'guest');
  return power
    ? `Owner says ${formatStatedHours(power)}.\n${guestsText} say about ${reportedPowerHours}.`
    : `Not stated by the owner.\n${guestsText} say about ${formatCount(reportedPowerHours, 'hour')}.`;
}
