import { expect, test } from 'vitest';
import { calendarFeedInputSchema } from './calendarSync';

test.each([
  'https://stays.example/ical/12.ics?s=AbC',
  '  https://stays.example/ical/12.ics?s=AbC\n',
  'Https://stays.example/ical/12.ics?s=AbC',
  'webcal://stays.example/ical/12.ics?s=AbC',
  'webcals://stays.example/ical/12.ics?s=AbC',
  'stays.example/ical/12.ics?s=AbC',
])('reads %j as an HTTPS URL', (url) => {
  expect(calendarFeedInputSchema.validateSync({ url }).url).toBe(
    'https://stays.example/ical/12.ics?s=AbC'
  );
});

test.each([
  'http://stays.example/12.ics',
  'ftp://stays.example/12.ics',
  'https://',
  'my calendar',
  'https://stays.example/12.ics https://stays.example/13.ics',
])('rejects %j with the accepted schemes', (url) => {
  expect(() => calendarFeedInputSchema.validateSync({ url })).toThrow(
    'Paste one whole link that starts with https:// or webcal://.'
  );
});
