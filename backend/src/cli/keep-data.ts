import { counted } from '@barrel/domain/values/words';
import { checkOriginals } from '../features/backup/check';
import { loadBackup } from '../features/backup/restore';
import { saveBackup } from '../features/backup/save';
import type { Backend } from '../server';
import { readSettings } from '../settings';
import { settingsOfExistingData, withBackend } from './with-backend';

async function reportCheck({ context, media }: Backend): Promise<void> {
  const { checked, faults } = await checkOriginals(context, media);
  for (const fault of faults) console.log(fault);
  console.log(`Checked ${counted(checked, 'original')}: ${faults.length} damaged or missing.`);
  if (faults.length > 0) process.exitCode = 1;
}

export function checkCommand(): Promise<void> {
  return withBackend(settingsOfExistingData(), reportCheck);
}

export function backupCommand(folder: string): Promise<void> {
  return withBackend(settingsOfExistingData(), async ({ context, media }) => {
    const { tables, files } = await saveBackup(context, media, folder);
    const riders = tables.find((table) => table.name === 'accounts')?.rows ?? 0;
    console.log(`Saved ${counted(riders, 'rider')} and ${counted(files, 'file')} in ${folder}.`);
  });
}

export async function restoreCommand(folder: string): Promise<void> {
  const settings = readSettings(process.env);
  await loadBackup(settings, folder);
  await withBackend(settings, async (backend) => {
    await backend.media.afterRestore();
    console.log(`Restored ${folder}.`);
    await reportCheck(backend);
  });
}
