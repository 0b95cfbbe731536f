import { execaNode } from 'execa';
import { urlAt } from '../../dev/addresses';
import logins from '../../dev/logins.json' with { type: 'json' };
import { freeEmulatorPorts, freePort } from '../../dev/network';
import { expect, test as base } from './support/fixtures';
import { checkScreen } from './support/screens';
import { banner, button, row } from './support/tasks';

const test = base.extend<{ dev: { web: string; inbox: string } }>({
  dev: [
    async ({ world }, use) => {
      const own = { web: await freePort(), inbox: await freePort(), smtp: await freePort() };
      const ports = JSON.stringify({ ...(await freeEmulatorPorts()), ...own });
      const dev = execaNode({
        nodeOptions: ['--import', 'tsx'],
        stderr: 'inherit',
        reject: false,
      })`test/e2e/support/serveDev.ts ${ports}`;
      await dev.getOneMessage();
      await use({ web: urlAt(own.web), inbox: urlAt(own.inbox) });
      await world.closePages();
      dev.kill('SIGINT');
      await dev;
    },
    { timeout: 300_000 },
  ],
});

test('the dev stack has a demo week, mail whose links work, and a purchase that needs no shop', async ({
  world,
  dev,
}) => {
  const mail = await (await fetch(`${dev.inbox}/api/email`)).json();
  const linkTo = (address: string) =>
    mail.findLast(({ to }) => to[0].address === address).text.match(/http:\S+/)[0];

  async function signIn({ email, password }: (typeof logins)[number], url: string) {
    const page = await world.open(null, url);
    await page.getByRole('textbox', { name: 'Email' }).fill(email);
    await button(page, 'Use my password').click();
    await page.getByLabel('Password', { exact: true }).fill(password);
    await button(page, 'Sign in').click();
    return page;
  }

  const page = await signIn(logins[0], `${dev.web}/handed-off`);
  await expect(row(page, 'Renew the lease')).toContainText('Opened 4 days ago');
  await expect(banner(page)).toContainText('2 gone quiet');
  await checkScreen(page, 'demo');

  const linkPage = await world.open(null, linkTo('luis@example.com'));
  await expect(linkPage.getByRole('heading', { name: 'Arreglar el fregadero' })).toBeVisible();

  const lapsed = logins.at(-1);
  const theirs = await signIn(lapsed, linkTo(lapsed.email));
  await expect(theirs.getByRole('heading', { name: 'Update the price list' })).toBeVisible();
  await button(theirs, 'Back').click();
  await button(theirs, 'Ask').click();
  await button(theirs, 'Upgrade to Pro').click();
  await expect(theirs.getByText('This is part of Pro')).toBeHidden();
});
