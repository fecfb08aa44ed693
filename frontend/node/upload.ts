import path from 'node:path';
import { ProgressBar } from './progress';
import { sendFiles, type Result } from './send-files';
import type { Account } from './sign-in';

const USAGE = `Usage: npm run upload -- FILE...

Sends videos through the app's own queue, each filed under the day it was filmed.
It waits out a lost signal, and a run that was cut short resumes when repeated.

  SERVER_URL       the server's address (http://127.0.0.1:3000)
  RIDER_EMAIL      the rider's sign-in
  RIDER_PASSWORD

Exits 0 when every file is ready, 1 if any is not, and 2 if the command is wrong.`;

function refuse(reason: string): never {
  console.error(`${reason}\n\n${USAGE}`);
  process.exit(2);
}

function readAccount(): Account {
  const [email, password] = [process.env.RIDER_EMAIL, process.env.RIDER_PASSWORD];
  const serverUrl = (process.env.SERVER_URL?.trim() || 'http://127.0.0.1:3000').replace(/\/+$/, '');
  if (!/^https?:\/\//i.test(serverUrl) || !URL.canParse(serverUrl)) {
    refuse(`SERVER_URL must be an address that starts with http:// or https://, not ${serverUrl}`);
  }
  if (!email || !password) refuse('Set RIDER_EMAIL and RIDER_PASSWORD.');
  return { serverUrl, email, password };
}

async function upload(names: string[], account: Account): Promise<boolean> {
  // npm runs scripts from the project's root, and says where it was called from.
  const here = process.env.INIT_CWD ?? process.cwd();
  const nameOf = new Map(names.map((name) => [path.resolve(here, name), name]));
  const bar = new ProgressBar();
  let saidWaiting = false;
  try {
    const results = await sendFiles([...nameOf.keys()], account, {
      onProgress: (unfinished, total) => unfinished.length > 0 && bar.show(unfinished, total),
      onResult(result: Result) {
        bar.hide();
        const name = nameOf.get(result.file);
        if ('id' in result) console.log(`${name}: ready, as video ${result.id}`);
        else console.error(`${name}: failed. ${result.problem}`);
      },
      onWaitingToSignIn() {
        if (!saidWaiting) console.error(`Waiting for the server at ${account.serverUrl} ...`);
        saidWaiting = true;
      },
    });
    return results.every((result) => 'id' in result);
  } catch (error) {
    bar.hide();
    console.error(`Could not sign in as ${account.email}: ${(error as Error).message}`);
    return false;
  }
}

const names = process.argv.slice(2);
if (names.includes('--help') || names.includes('-h')) console.log(USAGE);
else if (names.length === 0) refuse('Name at least one file.');
else void upload(names, readAccount()).then((allReady) => (process.exitCode = allReady ? 0 : 1));
