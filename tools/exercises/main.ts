import { EXERCISES } from '@formcoach/catalog';
import { createExerciseSearch } from '@formcoach/catalog/search';
import { Command } from 'commander';
import { formatTable } from '../support/format-table';

function printExercises(queryWords: string[], options: { json?: boolean }): void {
  const query = queryWords.join(' ');
  const exercises = createExerciseSearch(EXERCISES)(query);
  if (options.json) {
    console.log(JSON.stringify(exercises, null, 2));
  } else if (exercises.length === 0) {
    console.log(`No exercise matches "${query}".`);
  } else {
    const rows = exercises.map(({ id, name, movement, aliases }) => [id, name, movement, aliases.join(', ')]);
    console.log(formatTable([['Id', 'Name', 'Movement', 'Aliases'], ...rows]));
  }
}

new Command('exercises')
  .description('Search the exercise catalog as the app does, best match first.')
  .argument('[query...]', 'words of a name or alias; the whole catalog if omitted')
  .option('--json', 'print a JSON array of exercises')
  .action(printExercises)
  .parse();
