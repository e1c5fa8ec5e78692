import { Platform } from 'react-native';
import { createClient } from '../../../../backend/test/support/client';
import { foundBusiness } from '../../../../backend/test/support/people';

export const url = process.env.TEST_API_URL;

/** An access code founds one business, so each test file has its own on each platform. */
export const foundCafe = (testFile) => foundBusiness(url, `${testFile}-${Platform.OS}`);

export async function openDemoAs(role) {
  const visitor = createClient(url, await createClient(url).call('POST /demo', { body: {} }));
  return createClient(url, await visitor.call('POST /demo/view', { body: { role } }));
}
