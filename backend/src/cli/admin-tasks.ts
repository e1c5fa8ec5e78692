import { existsSync } from 'node:fs';
import { eq } from 'drizzle-orm';
import { users } from '../data/tables/accounts';
import { secretFile } from '../secret';
import { createAccessCode } from '../services/access-codes';
import { issueResetLink } from '../services/accounts/passwords';
import { backupPath, restoreBackup, writeBackup } from '../services/backups/backups';
import type { Server } from '../services/scope';
import { systemTransaction } from '../services/transactions';
import { StartupError } from '../startup-error';

export type AdminTask =
  | { name: 'access-code' }
  | { name: 'reset-link'; email: string }
  | { name: 'backup'; file?: string }
  | { name: 'restore'; file: string };

function resetLink(server: Server, email: string): Promise<string> {
  return systemTransaction(server, async (scope) => {
    const [user] = await scope.db.select().from(users).where(eq(users.email, email.trim().toLowerCase()));
    if (!user?.passwordHash) throw new StartupError(`No account has the address ${email}.`);
    return (await issueResetLink(scope, user.id, null)).url;
  });
}

async function backup(server: Server, file: string): Promise<string> {
  if (existsSync(file)) throw new StartupError(`${file} exists. Name a new file.`);
  await writeBackup(server, file);
  return file;
}

async function restore(server: Server, file: string): Promise<string> {
  if (!existsSync(file)) throw new StartupError(`${file} does not exist.`);
  const replaced = await backup(server, backupPath(server, 'before-restore'));
  const { createdAt, hasSameSecret } = await restoreBackup(server, file);
  const lines = [`Restored the data of ${createdAt}.`, `What it replaced is kept in ${replaced}`];
  if (!hasSameSecret) {
    lines.push(
      'The backup was made with another secret, so its sign-ins and kiosk PINs do not work here.',
      `To keep them, put that secret into ${secretFile(server.settings)} or JWT_SECRET, and restart the server.`,
    );
  }
  return lines.join('\n');
}

/** Answers what the command prints. */
export function performTask(server: Server, task: AdminTask): Promise<string> {
  switch (task.name) {
    case 'access-code':
      return systemTransaction(server, createAccessCode);
    case 'reset-link':
      return resetLink(server, task.email);
    case 'backup':
      return backup(server, task.file ?? backupPath(server, 'manual'));
    case 'restore':
      return restore(server, task.file);
  }
}
