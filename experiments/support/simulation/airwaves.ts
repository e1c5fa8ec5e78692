import { setTimeout as sleep } from 'node:timers/promises';
import { getsLost } from '../../../frontend/test/phone/network';

const LONGEST_STEP_MS = 2000;
/** Up to 14 s, which is just within the app's timeout. */
const LONGEST_DELAY_STEPS = 7;
const LATEST_REPEAT_STEPS = 100;

/** Moves the server's clock on in steps, and decides what becomes of each message. */
export function createAirwaves(world, dice, count) {
  const underWay = new Set();
  let delayed = [];
  let step = 0;

  const delay = (most = LONGEST_DELAY_STEPS) =>
    new Promise((release) => delayed.push({ until: step + dice.between(1, most), release }));
  const unheard = (answer) => void answer.catch(() => {});

  const FAULTS = {
    'requests lost': getsLost,
    'answers lost': (pass) => pass().then(getsLost),
    'requests delayed': (pass) => delay().then(pass),
    'answers delayed': (pass) => pass().finally(delay),
    'requests doubled': (pass) => Promise.race([pass(), pass()]),
    'requests repeated later': (pass) => pass().finally(() => unheard(delay(LATEST_REPEAT_STEPS).then(pass))),
    'requests given up, yet delivered'(pass) {
      unheard(delay().then(pass));
      return getsLost();
    },
  };

  const watched = (pass) => () => {
    world.clock.advance(1);
    const answer = pass().finally(() => underWay.delete(answer));
    underWay.add(answer);
    return answer;
  };

  async function releaseUntil(lastStep) {
    delayed.forEach(({ until, release }) => until <= lastStep && release());
    delayed = delayed.filter(({ until }) => until > lastStep);
    await sleep(10);
    await Promise.allSettled(underWay);
  }

  return {
    /** For a network on which one in so many messages meets a fault. */
    faultingOneIn: (messages) => () => {
      if (!dice.oneIn(messages)) return (pass) => watched(pass)();
      const fault = dice.pick(Object.keys(FAULTS));
      count(fault);
      return (pass) => FAULTS[fault](watched(pass));
    },
    async step() {
      await releaseUntil(++step);
      world.clock.advance(dice.between(200, LONGEST_STEP_MS));
    },
    async deliverAll() {
      while (delayed.length + underWay.size > 0) await releaseUntil(Infinity);
    },
  };
}
