import { toInstant, type Instant } from '@shift/domain/calendar';
import { createClient } from './create-client';
import { thisDevice } from './device/this-device';

/** The data layer of the running app. */
export const client = createClient(thisDevice);

export const { api, upload, download, enqueue, submit } = client;
export const { signIn, signOut, refreshMe, enterKiosk, leaveKiosk, deviceId } = client;
export const { newId } = thisDevice;

/** For what is shown: running clocks and "today". */
export const serverNow = client.clock.now;

/** For what is sent with a `deviceTime`, by which the server corrects it. */
export const deviceNow = (): Instant => toInstant(thisDevice.now());
