import path from 'node:path';
import { formatCents, formatTaxId, isId } from '@goodround/contract';
import { createLogger } from '../config/logger';
import { notFound, Refusal } from '../config/refusal';
import { readSettings } from '../config/settings';
import { listOrgs, restoreProfile, suspendProfile, verifyOrg } from '../controllers/profiles/operator';
import { seedProfiles } from '../controllers/seed';
import { syncTaxFilings } from '../controllers/taxSync';
import { openDatabase } from '../models/openDatabase';
import type { Context } from '../services/context';
import { assemble } from './assemble';
import { print, runCommand } from './runCommand';

interface Command {
  argument?: string;
  does: string;
  run(context: Context, argument: string): Promise<void>;
}

async function printOrgs(context: Context): Promise<void> {
  print(['ID', 'Name', 'Tax ID', 'Status', 'Verified', 'PayPal', 'Owner', 'Fees owed', 'Flag'].join('\t'));
  for await (const org of listOrgs(context)) {
    print(
      [
        org.id,
        org.name,
        formatTaxId(org.taxId ?? ''),
        org.status,
        org.verified ? 'verified' : 'unverified',
        org.paypalEmail ?? '-',
        org.ownerEmail ?? '-',
        formatCents(org.feesOwedCents),
        org.sharesTaxId ? 'shared tax ID' : '',
      ].join('\t'),
    );
  }
}

async function seed(context: Context, file: string): Promise<void> {
  // npm runs scripts from the project's root, but a path is meant from where it was typed.
  const count = await seedProfiles(context, path.resolve(process.env.INIT_CWD ?? '', file), (soFar) => {
    if (soFar % 10_000 === 0 || soFar < 10_000) print(`Read ${soFar} profiles…`);
  });
  print(`Published ${count} profiles`);
}

function profileCommand(does: string, done: string, change: typeof verifyOrg): Command {
  return {
    argument: 'ID',
    does,
    async run(context, typed) {
      const id = typed.trim().toLowerCase();
      if (!isId(id)) throw notFound('profile');
      const { name, taxId, paypalEmail } = await change(context, id);
      // They can change between the listing and the command, so the operator sees what was acted on.
      print(
        `${done} ${name}${taxId ? ` (tax ID ${formatTaxId(taxId)}, PayPal ${paypalEmail ?? 'not set'})` : ''}`,
      );
    },
  };
}

const COMMANDS = new Map<string, Command>([
  ['seed', { argument: 'FILE', does: 'Publish the profiles in a JSON Lines file', run: seed }],
  ['tax-sync', { does: "Fetch the IRS's filings now", run: (context) => syncTaxFilings(context, print) }],
  ['orgs', { does: 'List the nonprofits', run: printOrgs }],
  ['verify', profileCommand('Let a nonprofit take live gifts', 'Verified', verifyOrg)],
  ['suspend', profileCommand('Hide a nonprofit or sponsor', 'Suspended', suspendProfile)],
  ['restore', profileCommand('Undo a suspension', 'Restored', restoreProfile)],
]);

function usage(): string {
  const lines = [...COMMANDS].map(
    ([name, { argument = '', does }]) => `  ${`${name} ${argument}`.padEnd(12)} ${does}`,
  );
  return ['Usage: npm run admin -- COMMAND', ...lines].join('\n');
}

runCommand(async () => {
  const [name = '', ...given] = process.argv.slice(2);
  const command = COMMANDS.get(name);
  if (!command || given.length !== (command.argument ? 1 : 0)) throw new Refusal(400, usage());
  const settings = readSettings(process.env);
  const log = createLogger(settings.LOG_LEVEL);
  const { context, close } = await assemble(settings, log, await openDatabase(settings, log));
  await command.run(context, given[0] ?? '').finally(close);
});
