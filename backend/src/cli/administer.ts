import { existsSync } from 'node:fs';
import { FolderInUse } from '../data/folder-lock';
import { readSettings } from '../settings';
import { askRunningServer, channelFile } from './admin-channel';
import { performTask, type AdminTask } from './admin-tasks';
import { exitExplaining } from './explain';
import { openServer } from './open-server';

async function outcomeOf(task: AdminTask): Promise<string> {
  const settings = readSettings(process.env);
  try {
    const server = await openServer(settings);
    return await performTask(server, task).finally(server.driver.close);
  } catch (error) {
    if (!(error instanceof FolderInUse && existsSync(channelFile(settings)))) throw error;
    return askRunningServer(settings, task);
  }
}

/** Performs the task here, or has the server do it that holds the embedded database. */
export function administer(task: AdminTask): Promise<void> {
  return outcomeOf(task).then(console.log, exitExplaining);
}
