import { addDays, addMs, DAY_MS, HOUR_MS, MINUTE_MS, monthOf } from '@shift/domain/calendar';
import { createFormat } from '@shift/domain/i18n/format';
import { earningsOf } from '@shift/domain/time/earnings';
import { barsOf } from '@shift/domain/time/report';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { timesheetsHtml } from '../../frontend/services/timesheets';
import { textsIn } from '../src/services/texts';
import { linesOf } from './support/hours';
import { START, startWorld } from './support/world';

const world = await startWorld();

/** Each story begins a few days before a month ends and, in some of the zones, the clocks change. */
const story = fc.record({
  timezone: fc.constantFrom(
    'Europe/Berlin',
    'Europe/Lisbon',
    'Atlantic/Azores',
    'America/New_York',
    'Australia/Lord_Howe',
    'Asia/Kathmandu',
  ),
  firstDay: fc.constantFrom(
    '2026-03-27',
    '2026-10-23',
    '2026-10-30',
    '2026-09-29',
    '2025-12-29',
    '2024-02-27',
  ),
  language: fc.constantFrom('de', 'en'),
  wages: fc.tuple(fc.integer({ min: 1201, max: 2999 }), fc.integer({ min: 1201, max: 2999 })),
  raiseAfterDays: fc.nat(10),
  stints: fc.array(
    fc.record({
      gapMs: fc.nat(DAY_MS),
      lengthMs: fc.integer({ min: HOUR_MS, max: 15 * HOUR_MS }),
      breakMin: fc.nat(59),
      isConfirmed: fc.constantFrom(true, true, true, false),
    }),
    { minLength: 10, maxLength: 16 },
  ),
});

/** What is owed, worked out without the product's calendar and rounding. */
function entriesOf({ timezone, firstDay, wages, raiseAfterDays, stints }) {
  let clockOut = `${firstDay}T00:00:00.000Z`;
  return stints.map(({ gapMs, lengthMs, breakMin, isConfirmed }) => {
    const clockIn = addMs(clockOut, gapMs);
    clockOut = addMs(clockIn, lengthMs);
    const date = new Date(clockIn).toLocaleDateString('sv', { timeZone: timezone });
    const minutes =
      (new Date(clockOut).setUTCSeconds(0, 0) - new Date(clockIn).setUTCSeconds(0, 0)) / MINUTE_MS - breakMin;
    const sixtieths = minutes * wages[Number(date >= addDays(firstDay, raiseAfterDays))];
    const cents = (sixtieths - (sixtieths % 60)) / 60 + Number(sixtieths % 60 >= 30);
    return { clockIn, clockOut, breakMin, isConfirmed, date, minutes, cents };
  });
}

async function enact({ timezone, firstDay, wages, raiseAfterDays }, entries) {
  const owner = await world.business({ timezone });
  const member = await world.hire(owner, { hourlyWageCents: wages[0] });
  const raise = { hourlyWageCents: wages[1], wageValidFrom: addDays(firstDay, raiseAfterDays) };
  await owner.call('PATCH /members/:id', { params: member, body: raise });
  for (const entry of entries) {
    const { id } = await owner.call('POST /timeentries', {
      body: { ...entry, memberId: member.id, editNote: 'x' },
    });
    if (entry.isConfirmed) await owner.call('POST /timeentries/confirm', { body: { ids: [id] } });
  }
  return { owner, member };
}

// Every view is reduced to pairs of minutes and cents: one for each day, and then the total.
const sumOf = (entries) =>
  ['minutes', 'cents'].map((field) => entries.reduce((sum, entry) => sum + entry[field], 0));
const pairOf = ({ workedMin, earningsCents }) => [workedMin, earningsCents];
const digitsOf = (text) => Number(text.replace(/\D/g, ''));

function pairsInFile(csv, t) {
  return linesOf(csv).map((line) =>
    [line[t('payrollFile.workedMin')], line[t('payrollFile.earnings')]].map(digitsOf),
  );
}

function pairsInPrint({ markup }) {
  const rows = markup
    .split('<tr')
    .map((row) => [...row.matchAll(/<td class="number">([^<]*)/g)].map(([, cell]) => cell));
  return rows
    .filter((cells) => cells.length > 0)
    .map(([, worked, , money]) => {
      const [hours, minutes] = worked.split('h').map(digitsOf);
      return [hours * 60 + minutes, digitsOf(money)];
    });
}

test('the screen, both files, the printed sheet and My Earnings agree to the cent', async () => {
  const agree = async (told) => {
    const { language, timezone } = told;
    const t = textsIn(language);
    const entries = entriesOf(told);
    const { owner, member } = await enact(told, entries);

    for (const month of [monthOf(told.firstDay), monthOf(told.firstDay, 1)]) {
      const inMonth = entries.filter(({ date }) => date >= month.from && date <= month.to);
      const paid = inMonth.filter(({ isConfirmed }) => isConfirmed);
      const days = [...new Set(paid.map(({ date }) => date))].map((day) =>
        sumOf(paid.filter(({ date }) => date === day)),
      );
      const owed = days.length > 0 ? [...days, sumOf(paid)] : [];

      const query = { ...month, language };
      const report = await owner.call('GET /reports/time', { query });
      expect([...report.rows, ...report.members].map(pairOf)).toEqual(owed);
      expect(pairOf(report.totals)).toEqual(sumOf(paid));
      expect(
        barsOf(report.rows, month)
          .bars.map((bar) => bar.workedMin)
          .filter(Boolean),
      ).toEqual(days.map(([minutes]) => minutes));

      const files = [
        await owner.call('GET /reports/time.csv', { query }),
        await owner.call('GET /reports/time-totals.csv', { query }),
      ];
      expect(files.flatMap((csv) => pairsInFile(csv, t))).toEqual(owed);
      expect(
        pairsInPrint(timesheetsHtml({ t, format: createFormat(language, timezone) }, 'Café', report)),
      ).toEqual(owed);

      const earnings = earningsOf(
        await member.call('GET /timeentries', { query: month }),
        month,
        month.to,
        START,
      );
      expect(pairOf(earnings.confirmed)).toEqual(sumOf(paid));
      expect(pairOf(earnings.pending)).toEqual(sumOf(inMonth.filter(({ isConfirmed }) => !isConfirmed)));
    }
  };
  await fc.assert(fc.asyncProperty(fc.noBias(story), agree), { seed: 11, numRuns: 20 });
}, 180_000);
