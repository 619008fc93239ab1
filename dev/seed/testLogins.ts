export const TEST_PASSWORD = 'zaure-test-1';

export const TEST_LOGINS = {
  admin: { displayName: 'Ngozi Adeyemi', identifier: 'admin@zaure.example' },
  // Tenants
  amaka: { displayName: 'Amaka Obi', identifier: 'amaka@zaure.example' },
  chidi: { displayName: 'Chidi Eze', identifier: '+2348035550142' },
  zainab: { displayName: 'Zainab Bello', identifier: 'zainab@zaure.example' },
  emeka: { displayName: 'Emeka Anozie', identifier: 'emeka@zaure.example' },
  funke: { displayName: 'Funke Ojo', identifier: 'funke@zaure.example' },
  segun: { displayName: 'Segun Afolabi', identifier: 'segun@zaure.example' },
  ibrahim: { displayName: 'Ibrahim Danladi', identifier: 'ibrahim@zaure.example' },
  // Owners
  tunde: { displayName: 'Tunde Bakare', identifier: 'tunde@zaure.example' },
  halima: { displayName: 'Halima Musa', identifier: 'halima@zaure.example' },
  boma: { displayName: 'Boma Briggs', identifier: 'boma@zaure.example' },
  yetunde: { displayName: 'Yétúndé Aládé', identifier: 'yetunde@zaure.example' },
};

export type LoginName = keyof typeof TEST_LOGINS;
