import type { Bank } from './payouts';

function toSearchKey(text: string): string {
  return text.toLowerCase().replace(/[^a-z\d]/g, '');
}

/** Matches any part of a name or its initials, so "uba" finds United Bank for Africa. */
export function filterBanks(banks: Bank[], query: string): Bank[] {
  const queryKey = toSearchKey(query);
  return banks.filter(({ name }) => {
    const initials = name.replace(/[^A-Z]/g, '');
    return toSearchKey(name).includes(queryKey) || toSearchKey(initials).startsWith(queryKey);
  });
}
