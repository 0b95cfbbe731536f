import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, open, readFile, realpath, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { delay } from 'es-toolkit';
import { HOST, PROJECT_ID, type EmulatorPorts } from '../addresses';
import { freeEmulatorPorts, freePort } from '../network';
import { inProject } from '../project';
import { emulatorConfig, type Builds } from './config';
import { requireFunctions, withoutTriggers } from './functions';
import { isolate, type Environment } from './isolation';
import { requirePrerequisites } from './prerequisites';

export interface EmulatorOptions {
  /** Names the log, `.local/logs/<name>.log`. */
  name: string;
  ports?: EmulatorPorts;
  /** Without these, only Auth and Firestore start. */
  builds?: Builds;
  /** Data is loaded from here at the start and saved here at the end. */
  dataFolder?: string;
  /** Spends memory and a slower start on a faster Firestore, for measuring. */
  isFullSpeed?: boolean;
}

export interface Emulators {
  ports: EmulatorPorts;
  /** What a process must set before it uses firebase-admin. */
  environment: Environment;
  logFile: string;
  /** Runs a job whose writes fire no function. */
  withoutTriggers<T>(job: () => Promise<T>): Promise<T>;
  /** Settles when the emulators have gone, asked to or not. */
  ended: Promise<void>;
  stop(): Promise<void>;
}

const LEAN_JVM = '-XX:+UseSerialGC -XX:TieredStopAtLevel=1 -Xms128m';

// The CLI runs the emulators for as long as this script lives, which is as long as our end of its
// input is open. So they stop cleanly however this process ends, even when it is killed.
const LIFELINE = `node -e "fs.writeFileSync('ready', ''); process.stdin.resume()"`;

async function untilReady(cli: ChildProcess, scratch: string, logFile: string): Promise<void> {
  while (!existsSync(join(scratch, 'ready'))) {
    if (cli.exitCode !== null || cli.signalCode !== null) {
      throw new Error(`The emulators didn't start:\n${await readFile(logFile, 'utf8')}`);
    }
    await delay(100);
  }
}

/** The only way that dev, tests and benchmarks start Firebase's emulators. */
export async function startEmulators(options: EmulatorOptions): Promise<Emulators> {
  const { name, builds, dataFolder, isFullSpeed } = options;
  await requirePrerequisites();
  const ports = options.ports ?? (await freeEmulatorPorts());
  const scratch = await mkdtemp(join(await realpath(tmpdir()), 'overto-'));
  const isolation = await isolate(scratch);
  const hub = await freePort();
  const config = await emulatorConfig(scratch, { ...ports, hub }, builds);
  await writeFile(join(scratch, 'firebase.json'), JSON.stringify(config));

  const logFile = inProject('.local', 'logs', `${name}.log`);
  await mkdir(dirname(logFile), { recursive: true });
  const log = await open(logFile, 'w');
  const cli = spawn(
    'firebase',
    [
      'emulators:exec',
      `--project=${PROJECT_ID}`,
      // Never Hosting without functions: its rewrites would go to the live ones.
      `--only=auth,firestore${builds ? ',functions,hosting' : ''}`,
      ...(dataFolder ? [`--import=${dataFolder}`, `--export-on-exit=${dataFolder}`] : []),
      LIFELINE,
    ],
    {
      cwd: scratch,
      env: {
        ...process.env,
        ...isolation.forCli,
        ...(!isFullSpeed && { JAVA_TOOL_OPTIONS: LEAN_JVM }),
        TMPDIR: scratch,
        // List the functions through a file, where the default is a port that another run may take.
        FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
        FUNCTIONS_DISCOVERY_TIMEOUT: '120',
        // Each call at once takes a process, so by default a burst of triggers starts fifty.
        FUNCTIONS_EMULATOR_PARALLEL: '6',
      },
      // Out of reach of Ctrl-C, which would end the CLI and leave Java running.
      detached: true,
      stdio: ['pipe', log.fd, log.fd],
    },
  );
  const ended = once(cli, 'exit').then(() => rm(scratch, { recursive: true, force: true }));
  await log.close();
  await untilReady(cli, scratch, logFile);
  if (builds) await requireFunctions(ports, logFile);

  return {
    ports,
    environment: {
      ...isolation.forLibraries,
      GCLOUD_PROJECT: PROJECT_ID,
      FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${ports.auth}`,
      FIRESTORE_EMULATOR_HOST: `${HOST}:${ports.firestore}`,
    },
    logFile,
    withoutTriggers: job => withoutTriggers(hub, job),
    ended,
    stop() {
      cli.stdin?.end();
      return ended;
    },
  };
}
