import { CHAT_LIMITS, SUGGESTIONS } from '@shift/domain/assistant/chat';
import { understand } from '@shift/domain/assistant/understand';
import { LANGUAGES } from '@shift/domain/languages';
import { spanAt } from '@shift/domain/roster/shift';
import { describe, expect, onTestFinished, test } from 'vitest';
import { textsIn } from '../src/services/texts';
import { completion, startModelServer } from './support/model';
import { PASSWORD } from './support/people';
import { readTables } from './support/tables';
import { startWorld } from './support/world';

const world = await startWorld();

const ask = async (person, question, language) =>
  (await person.call('POST /assistant', { body: { question, language } })).text;
const chatOf = async (person) => (await person.call('GET /assistant/messages')).map(({ text }) => text);

async function team() {
  const owner = await world.business();
  const mira = await world.hire(owner, { name: 'Mira', language: 'en' });
  const plan = (date, start, end, details) =>
    owner.call('POST /shifts', {
      body: { memberId: mira.id, ...spanAt({ date, start, end }, 'Europe/Berlin'), ...details },
    });
  const enter = (type, from, to, details) =>
    owner.call('POST /requests', { body: { memberId: mira.id, type, from, to, ...details } });
  const linesFor = async (question) => (await ask(mira, question)).split('\n');
  return { owner, mira, plan, enter, linesFor };
}

async function useModel() {
  const { settings } = world.server;
  const model = await startModelServer('On Friday at five.');
  world.server.settings = { ...settings, ASSISTANT_URL: model.url };
  onTestFinished(() => {
    world.server.settings = settings;
    return model.stop();
  });
  return model;
}

describe('on Wednesday 6 January, without a model, the assistant answers', async () => {
  const { mira, plan, enter, linesFor } = await team();
  await plan('2027-01-04', '10:00', '14:00');
  await plan('2027-01-08', '17:00', '01:00', { breakMin: 30, roleLabel: 'Bar' });
  await plan('2027-01-09', '10:00', '16:00');
  await enter('leave', '2027-01-12', '2027-01-13');
  await mira.call('POST /requests', { body: { type: 'preferredDay', from: '2027-01-20', to: '2027-01-20' } });
  const FRIDAY = 'Fri 8 Jan · 17:00 – 01:00 +1 · Bar';
  const LEAVE = '• Leave · Tue 12 Jan – Wed 13 Jan · Approved';
  const REACH = 'I only see 30 days back and 30 days ahead (Mon 7 Dec – Fri 5 Feb).';

  test.each([
    ['When is my next shift?', 'Your next shift:', FRIDAY],
    ['When did I last work?', 'Your last shift:', 'Mon 4 Jan · 10:00 – 14:00'],
    ['Am I off on Friday?', 'Your shifts (Fri 8 Jan):', `• ${FRIDAY}`],
    ['Do I work on Tuesday?', 'You have no shift (Tue 12 Jan).', 'Your requests:', LEAVE],
    [
      'How many hours do I have?',
      'Your planned hours (Mon 4 Jan – Sun 10 Jan): 17\u00a0h\u00a030\u00a0min, with breaks taken off.',
      '• Mon 4 Jan · 10:00 – 14:00',
      `• ${FRIDAY}`,
      '• Sat 9 Jan · 10:00 – 16:00',
    ],
    [
      'When am I off this week?',
      'Your days without a shift (Mon 4 Jan – Sun 10 Jan):',
      '• Tue 5 Jan – Thu 7 Jan',
      '• Sun 10 Jan',
      'You have no shifts from Sun 10 Jan on, so the roster may not be finished.',
    ],
    ['My requests?', 'Your requests:', LEAVE, '• Preferred day · Wed 20 Jan · Pending'],
    ['Was my holiday approved?', 'Your requests:', LEAVE],
    ['Any tips?', '• Sat 9 Jan: only 9\u00a0h of rest before this shift. Ask whether you can start later.'],
    ['Do I work on 1 March?', REACH],
    ['Do I work next month?', 'You have no shift (Mon 1 Feb – Fri 5 Feb).', REACH],
    [
      'What is the capital of Peru?',
      'I did not understand that.',
      expect.stringContaining('your next shift'),
    ],
  ])('%s', async (question, ...lines) => expect(await linesFor(question)).toEqual(lines));

  test('in the language that is asked for', async () => {
    expect(await ask(mira, 'Wann muss ich wieder arbeiten?', 'de')).toBe(
      'Deine nächste Schicht:\nFr., 8. Jan. · 17:00 – 01:00 +1 · Bar',
    );
  });

  test('with the running shift, also after midnight', async () => {
    world.clock.set('2027-01-08T23:30:00Z');
    expect(await ask(mira, 'When do I finish?')).toContain(`Your current shift:\n${FRIDAY}`);
    expect(await linesFor('Today?')).toEqual([
      'Your shifts (Sat 9 Jan):',
      `• ${FRIDAY}`,
      '• Sat 9 Jan · 10:00 – 16:00',
    ]);
  });

  const translated = LANGUAGES.filter((language) => textsIn(language).has('nav.assistant'));
  test.each(translated)('each suggested question in %s as it is meant', async (language) => {
    const meant = {
      nextWeek: { topic: 'shifts', period: { from: '2027-01-11', to: '2027-01-17' } },
      hours: { topic: 'hours', period: { from: '2027-01-04', to: '2027-01-10' } },
    };
    for (const name of SUGGESTIONS) {
      const question = textsIn(language)(`assistant.suggestions.${name}`);
      expect
        .soft(understand(question, language, '2027-01-06'), question)
        .toEqual(meant[name] ?? { topic: name });
      expect.soft(await ask(mira, question, language)).not.toMatch(/\[missing|%\{/);
    }
  });
});

test('tips name a week without a day off, a long split day once, a missing break and a shift during leave', async () => {
  const { plan, enter, linesFor } = await team();
  await plan('2027-01-05', '08:00', '20:00');
  expect(await linesFor('Tips?')).toEqual(['Nothing stands out in your coming shifts.']);

  for (let day = 11; day <= 17; day += 1) await plan(`2027-01-${day}`, '10:00', '15:30');
  await plan('2027-01-17', '17:00', '22:00');
  await plan('2027-01-20', '10:00', '17:00');
  await plan('2027-01-22', '10:00', '14:00');
  await enter('leave', '2027-01-22', '2027-01-22');

  expect(await linesFor('Tips?')).toEqual([
    '• Mon 11 Jan – Sun 17 Jan: you work every day, without a day off.',
    '• Sun 17 Jan: a long day, with more than 10 hours of work.',
    '• Wed 20 Jan: not enough break time is planned. Agree on a break beforehand.',
    '• Fri 22 Jan: you have a shift although your absence is approved. Tell your manager.',
  ]);
});

describe('the chat', () => {
  test('is private, and is all that a question changes', async () => {
    const { owner, mira, plan } = await team();
    await plan('2027-01-08', '17:00', '22:00');
    const before = await readTables(world.server.driver, owner.business.id);

    const answer = await ask(mira, 'Cancel my shift on Friday');

    expect(answer).toContain('I cannot change anything.');
    expect(await chatOf(mira)).toEqual(['Cancel my shift on Friday', answer]);
    expect(await chatOf(owner)).toEqual([]);
    expect({ ...(await readTables(world.server.driver, owner.business.id)), assistant_messages: [] }).toEqual(
      before,
    );
  });

  test('keeps the latest messages, each answer after its question, also when they are asked at once', async () => {
    const { mira } = await team();
    await ask(mira, 'The oldest question');
    await Promise.all(Array.from({ length: CHAT_LIMITS.messagesKept / 2 }, () => ask(mira, 'Thanks')));

    expect(await chatOf(mira)).toEqual(
      Array(CHAT_LIMITS.messagesKept / 2)
        .fill(['Thanks', "You're welcome."])
        .flat(),
    );
  });

  test.each([
    ['required', '  '],
    ['too_long', 'a'.repeat(CHAT_LIMITS.questionLength + 1)],
  ])('refuses a question as %s', async (code, question) => {
    const { error } = await (await world.business()).attempt('POST /assistant', { body: { question } });
    expect(error.fields.question.code).toBe(code);
  });
});

describe('a model', () => {
  const promptOf = (model) => JSON.stringify(model.requests.at(-1).body);

  test('gets the question with 30 days to either side, and its answer joins the chat', async () => {
    const model = await useModel();
    const { mira, plan, enter } = await team();
    await plan('2026-12-06', '23:00', '23:59', { roleLabel: 'Too early' });
    await plan('2026-12-07', '00:00', '04:00', { roleLabel: 'First' });
    await plan('2027-02-05', '23:00', '23:59', { roleLabel: 'Last' });
    await plan('2027-02-06', '00:00', '04:00', { roleLabel: 'Too late' });
    await enter('leave', '2027-01-12', '2027-01-12');
    await enter('leave', '2027-02-06', '2027-02-06');

    await ask(mira, 'Ne zaman?', 'tr');

    expect(await chatOf(mira)).toEqual(['Ne zaman?', 'On Friday at five.']);
    expect(promptOf(model)).toMatch(/Türkçe.*First.*Last.*Leave.*12 January 2027 · Approved.*Ne zaman\?/);
    expect(promptOf(model)).not.toMatch(/Too early|Too late|6 February/);
  });

  test.each(['mira', 'owner'])(
    'gets nothing about a colleague, and no comment, when the asker is %s',
    async (who) => {
      const model = await useModel();
      const { owner, mira, plan } = await team();
      const asker = { owner, mira }[who];
      const sickness = {
        type: 'sick',
        from: '2027-01-05',
        to: '2027-01-05',
        comment: 'Caught measles from Quirina',
      };
      await plan('2027-01-08', '17:00', '22:00', {
        memberId: asker.id,
        roleLabel: 'Bar',
        note: 'Covers for Quirina',
      });
      const own = await asker.call('POST /requests', { body: sickness });
      await owner.call('PATCH /requests/:id', {
        params: own,
        body: { status: 'approved', reply: 'Quirina steps in' },
      });
      await ask(asker, 'Who works on Friday?');
      const withoutColleague = promptOf(model);

      const colleague = await world.hire(owner, { name: 'Quirina', hourlyWageCents: 1777 });
      await plan('2027-01-08', '11:11', '19:19', { memberId: colleague.id, roleLabel: 'Pastry' });
      for (const type of ['sick', 'leave', 'preferredDay']) {
        await colleague.call('POST /requests', { body: { type, from: '2027-01-14', to: '2027-01-14' } });
      }
      await ask(colleague, 'A question of my own');
      await ask(asker, 'Who works on Friday?');

      expect(promptOf(model)).toBe(withoutColleague);
      expect(withoutColleague).toMatch(/Bar.*Sickness/);
      expect(withoutColleague).not.toMatch(/Quirina|measles|Olga|Mira|[0-9a-f]{8}-/);
    },
  );

  test.each([
    ['is still loading', { status: 503, body: { error: { code: 503, message: 'Loading model' } } }],
    ['sends no JSON', { body: '<html>' }],
    ['sends no choice', { body: { choices: [] } }],
    ['sends no text', completion(null)],
    ['sends text that cannot be stored', completion('a\0b')],
  ])('that %s is reported as unavailable, and nothing is stored', async (_, reply) => {
    (await useModel()).respond = () => reply;
    const owner = await world.business();

    expect(await owner.attempt('POST /assistant', { body: { question: 'When?' } })).toMatchObject({
      status: 503,
      error: { code: 'assistant_unavailable', message: 'Assistant unavailable, try later.' },
    });
    expect(await chatOf(owner)).toEqual([]);
  });

  test('that answers after the account was deleted leaves no message', async () => {
    const model = await useModel();
    const { owner, mira } = await team();
    model.respond = () =>
      mira.call('DELETE /me', { body: { password: PASSWORD } }).then(() => completion('Late'));

    expect((await mira.attempt('POST /assistant', { body: { question: 'When?' } })).status).toBe(401);
    expect((await readTables(world.server.driver, owner.business.id)).assistant_messages).toEqual([]);
  });

  test('is never asked by a demo', async () => {
    const model = await useModel();

    expect(await ask(await world.demo('en'), 'When is my next shift?')).toMatch(/\d\d:\d\d/);
    expect(model.requests).toEqual([]);
  });

  test('takes 30 questions of one member in ten minutes', async () => {
    const model = await useModel();
    const owner = await world.business();
    for (let asked = 0; asked < 30; asked += 1) await ask(owner, 'When?');

    expect((await owner.attempt('POST /assistant', { body: { question: 'When?' } })).status).toBe(429);
    expect(model.requests).toHaveLength(30);
  });
});
