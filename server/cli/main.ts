import {Command} from 'commander';
import {exitWith} from '../OperatorError';
import {
  runAfterRestore,
  runFree,
  runImport,
  runMigrate,
  runMint,
} from './actions';

const program = new Command('npm run operate -w server --').description(
  "The Fobless operator's commands. They read the server's settings.",
);

program
  .command('migrate')
  .description('bring the database up to date')
  .action(runMigrate);

program
  .command('mint')
  .description('make new units, and write the CSV for the factory')
  .argument('<count>', 'how many')
  .argument('<file>', 'a new file for their serials, codes and secrets')
  .action(runMint);

program
  .command('import')
  .description("add the units in a factory's CSV, all or none")
  .argument('<file>', 'with the columns serial, code and secret')
  .action(runImport);

program
  .command('free')
  .description(
    "unpair a unit for its owner, delete the car's history, and lift a pairing lock-out",
  )
  .argument('<serial>')
  .option('--yes', 'go ahead although the unit has an owner')
  .action(runFree);

program
  .command('after-restore')
  .description('make cars and phones follow a database restored from a backup')
  .action(runAfterRestore);

program.parseAsync().catch(exitWith);
