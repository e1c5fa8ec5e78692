import { startServer } from '../../../../backend/test/support/server';

/** The server's clock stands still here, and the app takes its time from the server. */
const WEDNESDAY_NOON = '2027-06-09T10:00:00Z';

const world = await startServer({ ACCESS_CODES: 'pages-ios,pages-android,device-ios,device-android' });
world.clock.set(WEDNESDAY_NOON);
process.on('disconnect', world.stop);
process.send(world.url);
