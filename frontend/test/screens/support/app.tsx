import '@testing-library/react-native/dont-cleanup-after-each';
import { join } from 'node:path';
import { format } from 'node:util';
import { afterAll, afterEach, expect, jest } from '@jest/globals';
import { cleanupAsync, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { Dimensions, View } from 'react-native';
import '@/head-start';
import { client, enterKiosk, leaveKiosk, signIn } from '@/services/client';

const PHONE = { width: 360, height: 740 };
export const TABLET = { width: 1180, height: 820 };

// Made anew for each start, since on Android the router resumes where the same routes were left.
const routes = () => getMockContext(join(__dirname, '../../../app'));
export const ROUTE_FILES = routes().keys();

// Answers and socket events come when they come, as on a phone, and not within `act`.
globalThis.IS_REACT_ACT_ENVIRONMENT = false;
configure({ asyncUtilTimeout: 120_000 });

// The chart library leaves timers behind, which would fire after Jest has taken the modules away.
const timers = [];
const { setTimeout: startTimer } = globalThis;
globalThis.setTimeout = (...parts) => {
  timers.push(startTimer(...parts));
  return timers.at(-1);
};
afterAll(() => timers.forEach(clearTimeout));

const FROM_THE_DRAWER = /^InteractionManager has been deprecated/;
const complaints = [];
for (const level of ['warn', 'error'])
  jest.spyOn(console, level).mockImplementation((...parts) => complaints.push(format(...parts)));

/** A browser shows text outside a `Text`, and a phone does not. */
const looseTextIn = (node) =>
  (node.children ?? []).flatMap((child) => {
    if (typeof child !== 'string') return looseTextIn(child);
    return node.type === 'Text' ? [] : [`Outside a Text: ${child}`];
  });

afterEach(async () => {
  await cleanupAsync();
  jest.clearAllMocks();
  expect(complaints.splice(0).filter((text) => !FROM_THE_DRAWER.test(text))).toEqual([]);
});

/** Starts the whole app at a path or from a link, as a person, as a kiosk or, with null, signed out. */
export async function launch(who, address = '/', size = PHONE) {
  // Forgets whoever was there. Signing out would also revoke tokens that the next test needs.
  await leaveKiosk();
  if (who?.kioskToken) await enterKiosk(who.kioskToken);
  else if (who) await signIn(who.tokens);
  client.session.setState({ status: 'loading' }, true);
  Dimensions.set({ window: { ...size, scale: 2, fontScale: 1 } });
  const isLink = !address.startsWith('/');
  getLinkingURL.mockReturnValue(isLink ? address : null);
  render(<ExpoRoot context={routes()} location={isLink ? undefined : address} />);
}

View.prototype.measureInWindow = (report) => report(300, 40, 44, 44);

const laidOut = new WeakSet();

/** Nothing has a size here, and charts, maps and grids wait for theirs. */
function layOut() {
  const layout = { x: 0, y: 0, ...Dimensions.get('window') };
  for (const view of screen.UNSAFE_root.findAll(({ type, props }) => type === 'View' && props.onLayout)) {
    if (!laidOut.has(view)) view.props.onLayout({ persist() {}, nativeEvent: { layout } });
    laidOut.add(view);
  }
}

function find(text) {
  layOut();
  if (screen.queryAllByText(text).length + screen.queryAllByDisplayValue(text).length === 0)
    throw new Error(`Not on screen: ${text}`);
}

/** Waits for each text, be it shown or filled into a field. */
export async function see(...texts) {
  for (const text of texts) await waitFor(() => find(text));
  expect(looseTextIn(screen.toJSON())).toEqual([]);
}

export async function tap(name, role = 'button') {
  fireEvent.press((await screen.findAllByRole(role, { name, disabled: false })).at(-1));
}
