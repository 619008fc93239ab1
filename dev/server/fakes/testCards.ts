export const TEST_CARDS = [
  { number: '4084 0840 8408 4081', outcome: 'succeeded', label: 'Succeeds' },
  { number: '4084 0800 0000 5408', outcome: 'failed', label: 'Is refused' },
  { number: '4084 0800 0000 0409', outcome: 'timeout', label: 'Times out' },
] as const;
