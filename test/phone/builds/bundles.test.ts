import { readFile } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { inApp, reactNative, run, scratch } from '../support/inApp';

const PLATFORMS = ['android', 'ios'];

const HERMESC = inApp(
  '../node_modules/hermes-compiler/hermesc',
  { darwin: 'osx-bin', linux: 'linux64-bin', win32: 'win64-bin' }[process.platform],
  'hermesc',
);

const HERMES_BYTECODE_MAGIC = 'c61fbc03c103191f';

const NOT_IN_HERMES = [
  /new Intl\.(DisplayNames|ListFormat|Locale|RelativeTimeFormat|Segmenter)\(/,
  /(structuredClone|randomUUID|AbortSignal\.\w+)\(/,
  // i18next's formats that stand on those parts of Intl.
  /{{[^}]+, *(list|relativetime)\b/,
];

const bundleFor = (platform: string) => join(scratch, `${platform}.js`);

function bundle(platform: string) {
  return reactNative(
    [
      ...['bundle', '--platform', platform, '--entry-file', 'index.js', '--max-workers', '1'],
      ...['--dev', 'false', '--minify', 'false', '--bundle-output', bundleFor(platform)],
      ...['--sourcemap-output', `${bundleFor(platform)}.map`],
    ],
    // With the default, Babel spends a sixth of its time collecting garbage.
    { NODE_OPTIONS: '--max-semi-space-size=128' },
  );
}

async function ownFilesIn(platform: string) {
  const map = JSON.parse(await readFile(`${bundleFor(platform)}.map`, 'utf8'));
  return map.sources
    .map((source, index) => ({
      path: relative(inApp('..'), source),
      code: map.sourcesContent[index],
    }))
    .filter(({ path }) => !/node_modules|__prelude__/.test(path));
}

beforeAll(() => Promise.all(PLATFORMS.map(bundle)), 600_000);

describe.each(PLATFORMS)('the %s release bundle', platform => {
  test('holds the app and the domain, and nothing from dev, the tests or the web', async () => {
    const paths = (await ownFilesIn(platform)).map(({ path }) => path);
    expect(paths).toContain('domain/src/tasks/decide.ts');
    expect(paths.filter(path => !/^(app|domain)\//.test(path) || path.includes('/web/'))).toEqual(
      [],
    );
  });

  test('uses no built-in that Hermes lacks', async () => {
    const files = await ownFilesIn(platform);
    const offenders = files.filter(({ code }) => NOT_IN_HERMES.some(use => use.test(code)));
    expect(offenders.map(({ path }) => path)).toEqual([]);
  });

  test('compiles to Hermes bytecode', async () => {
    const bytecode = join(scratch, `${platform}.hbc`);
    // The optimiser takes most of the time, and accepts the same code.
    await run(HERMESC, ['-emit-binary', '-w', '-O0', '-out', bytecode, bundleFor(platform)]);
    expect((await readFile(bytecode)).toString('hex', 0, 8)).toBe(HERMES_BYTECODE_MAGIC);
  });
});
