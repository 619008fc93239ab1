import type { Bank } from '@zaure/domain/payouts';

export const BANKS: Bank[] = [
  { code: '044', name: 'Access Bank' },
  { code: '050', name: 'Ecobank' },
  { code: '214', name: 'FCMB' },
  { code: '070', name: 'Fidelity Bank' },
  { code: '011', name: 'First Bank' },
  { code: '058', name: 'GTBank' },
  { code: '301', name: 'Jaiz Bank' },
  { code: '082', name: 'Keystone Bank' },
  { code: '50211', name: 'Kuda' },
  { code: '50515', name: 'Moniepoint' },
  { code: '999992', name: 'OPay' },
  { code: '999991', name: 'PalmPay' },
  { code: '076', name: 'Polaris Bank' },
  { code: '101', name: 'Providus Bank' },
  { code: '221', name: 'Stanbic IBTC' },
  { code: '232', name: 'Sterling Bank' },
  { code: '033', name: 'UBA' },
  { code: '032', name: 'Union Bank' },
  { code: '035', name: 'Wema Bank' },
  { code: '057', name: 'Zenith Bank' },
];

/** By the last digit of the account number. No account ends in 0. */
export const ACCOUNT_NAMES: Record<string, string | undefined> = {
  1: 'Tunde Bakare',
  2: 'Halima Musa',
  3: 'Boma Briggs',
  4: 'Yetunde Alade',
  5: 'Amaka Obi',
  6: 'Chidi Eze',
  7: 'Zainab Bello',
  8: 'Emeka Anozie',
  9: 'Funke Ojo',
};
