import { Command, Option } from 'commander';
import { resolveUserPath } from '../support/user-path';
import { formatResultsAsJson, formatResultsAsText } from './format-results';
import { PARTS, readClips, type Clip, type Part } from './labels';
import type { ClipResult } from './scoring/summarize';

type Evaluator = (clips: Clip[], outputDirectory?: string) => Promise<ClipResult[]>;

interface EvalOptions {
  part: Part | 'all';
  draw?: string;
  json?: boolean;
}

export function createEvalCommand(evaluate: Evaluator): Command {
  return new Command('eval')
    .description('Score the analysis against labelled clips. See docs/accuracy.md.')
    .argument('<directory>', 'directory of NAME.mp4 and NAME.json pairs', resolveUserPath)
    .argument('[name-filters...]', 'score only clips whose NAME contains one of these')
    .addOption(new Option('--part <part>', 'score only this part').choices([...PARTS, 'all']).default('all'))
    .option(
      '--draw <output-directory>',
      'write NAME.png with skeleton, signal, reps and labels',
      resolveUserPath,
    )
    .option('--json', 'print one JSON object')
    .action(async (directory: string, nameFilters: string[], options: EvalOptions, command: Command) => {
      const allClips = await readClips(directory, nameFilters).catch((error: Error) =>
        command.error(error.message),
      );
      const clips = allClips.filter(({ part }) => options.part === 'all' || part === options.part);
      if (clips.length === 0) command.error(`No label in ${directory} matches the name filters and --part.`);

      const results = await evaluate(clips, options.draw);
      console.log(options.json ? formatResultsAsJson(results) : formatResultsAsText(results));
    });
}
