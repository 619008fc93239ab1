import type { Bank } from './payouts';

/** Keyed by bank code. A provider lists each of these banks under only one of its names. */
const BANK_ALIASES: Record<string, string[]> = {
  '011': ['First Bank of Nigeria'],
  '033': ['United Bank for Africa', 'UBA Bank'],
  '058': ['Guaranty Trust Bank', 'GTBank', 'GTCO'],
  '214': ['First City Monument Bank'],
};

function toSearchKey(text: string): string {
  return text.toLowerCase().replace(/[^a-z\d]/g, '');
}

function matchesName(name: string, queryKey: string): boolean {
  const initials = name.replace(/[^A-Z]/g, '');
  return toSearchKey(name).includes(queryKey) || toSearchKey(initials).startsWith(queryKey);
}

/** Matches any part of a name or an alias, or its initials: "uba" finds United Bank for Africa. */
export function filterBanks(banks: Bank[], query: string): Bank[] {
  const queryKey = toSearchKey(query);
  return banks.filter(({ code, name }) =>
    [name, ...(BANK_ALIASES[code] ?? [])].some((bankName) => matchesName(bankName, queryKey))
  );
}
