import { isDeepStrictEqual } from 'node:util';
import { HOUR_MS } from '@shift/domain/calendar';
import { expect, vi } from 'vitest';
import { createPhone } from '../../../frontend/test/phone/phone';
import { CORNER_EDITS } from './corner';
import { DAYS } from './week';

const QUICKLY = { interval: 2 };

/** Loads the app's modules afresh, so that each device has its own, as after a real start. */
function loadApp(thisDevice) {
  vi.resetModules();
  vi.stubGlobal('IS_REACT_NATIVE_TEST_ENVIRONMENT', true);
  vi.doMock('@/services/device/this-device', () => ({ thisDevice }));
  vi.doMock('@react-native-async-storage/async-storage', () => ({ default: thisDevice.storage }));
  vi.doMock('expo-localization', () => ({}));
  return import('./screens');
}

/** A person with a phone, who makes edits and checks every render against what they expect. */
export async function createUser({ world, dice, count, commons, surprises }, person, corner) {
  const phone = createPhone(world, { skewMs: dice.between(-3, 3) * HOUR_MS });
  const diary = [];
  const lately = () => diary.slice(-8).join(', ');
  let app, screens, shown, buttons, facts, lastEdit;
  /** The facts that may be on screen: two sets of them while an edit is being made. */
  let allowed;

  function onRender(...rendered) {
    [shown, buttons] = rendered;
    if (!allowed || !isLoaded()) return;
    const seen = corner.factsIn(shown);
    if (!allowed.some((expected) => isDeepStrictEqual(seen, expected)))
      surprises.push({ seen, expected: facts, after: lately() });
  }

  const isLoaded = () => shown && Object.values(shown).every(Boolean);

  function onRefusal({ code }) {
    count('refusals');
    if (!commons.fairRefusals.includes(code)) surprises.push({ refused: code, after: lately() });
  }

  async function start() {
    let mount;
    app = await phone.open(async (device) => ({ mount } = await loadApp(device)).client);
    app.notices.on(({ kind, error }) => (kind === 'conflict' ? count('conflict notices') : onRefusal(error)));
    if (!facts) await app.signInAs(person);
    shown = undefined;
    screens = mount(onRender);
    await expect.poll(isLoaded, QUICKLY).toBe(true);
  }

  async function make(edit, changes) {
    expect(surprises.slice(0, 1)).toEqual([]);
    allowed = [facts, (facts = { ...facts, ...changes })];
    count('edits');
    edit()?.catch(onRefusal);
    await expect.poll(() => corner.factsIn(shown), { ...QUICKLY, message: lately() }).toEqual(facts);
    allowed = [facts];
    // An edit takes a moment to reach the disk. Nobody restarts a phone that fast.
    await app.outbox.latest();
  }

  async function editCorner(whims) {
    if (!lastEdit || !dice.oneIn(3)) lastEdit = dice.pick(CORNER_EDITS);
    const edit = lastEdit({ ...whims, ...corner.find(shown), facts });
    if (!edit) return editCorner(whims);
    const before = facts;
    diary.push(lastEdit.name);
    await make(edit.make, edit.facts);
    if (edit.canUndo && dice.oneIn(4)) {
      diary.push('undo');
      await make(buttons.offeredUndo(), before);
    }
  }

  await start();
  facts = corner.factsIn(shown);
  return {
    phone,
    shown: () => shown,
    synced: () => app.synced(),
    verify: (stored) => expect(corner.factsIn(stored), lately()).toEqual(facts),
    edit() {
      const whims = {
        dice,
        buttons,
        amount: dice.between(1, 9),
        day: dice.pick(DAYS),
        note: world.clock.now(),
      };
      if (!dice.oneIn(3)) return editCorner(whims);
      const edit = dice.pick(commons.edits);
      diary.push(edit.name);
      return make(() => edit({ ...whims, ...commons.find(shown) }));
    },
    async restart() {
      app.kill();
      screens.unmount();
      await start();
    },
  };
}
