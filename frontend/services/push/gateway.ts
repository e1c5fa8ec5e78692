import { client } from '../client';
import { thisDevice } from '../device/this-device';
import { createLocalGateway } from './local-gateway';
import { systemNotifications } from './system-notifications';

export const pushGateway = createLocalGateway(client, thisDevice, systemNotifications);
