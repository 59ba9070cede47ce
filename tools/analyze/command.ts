import { analyzeVideo } from '@formcoach/analysis';
import { type Analysis, AnalysisError, type Exercise } from '@formcoach/contract';
import { assertFfmpegInstalled, createPoseEstimator, FfmpegError } from '@formcoach/vision';
import { Command, CommanderError } from 'commander';
import { printProgress } from '../support/progress';
import { ArgumentError, parseExercise, parseVideoPath } from './arguments';
import { formatReport } from './format-report';

/** Prints the report or the refusal, and returns the exit code. */
export async function runAnalyzeCommand(args: string[]): Promise<number> {
  try {
    await createCommand().parseAsync(args, { from: 'user' });
    return 0;
  } catch (error) {
    // Commander also throws after it has printed the help.
    if (error instanceof CommanderError && error.exitCode === 0) return 0;
    if (!(error instanceof Error)) throw error;
    if (args.includes('--json')) {
      console.log(JSON.stringify({ error: { code: getErrorCode(error), message: error.message } }));
    } else {
      console.error(error.message);
    }
    return 1;
  }
}

function createCommand(): Command {
  return (
    new Command('analyze')
      .description('Find, judge and score the reps in a video of one set.')
      .argument('<video>', 'video file of 3 to 120 seconds', parseVideoPath)
      .requiredOption('--exercise <name>', 'id, name or alias of the exercise', parseExercise)
      .option('--json', 'print one JSON object')
      // Lets a file name start with "-".
      .allowUnknownOption()
      .configureOutput({ outputError: () => {} })
      .exitOverride()
      .action(async (videoPath: string, { exercise, json }: { exercise: Exercise; json?: boolean }) => {
        const analysis = await analyzeFile(videoPath, exercise);
        console.log(json ? JSON.stringify({ version: 1, ...analysis }) : formatReport(analysis, exercise));
      })
  );
}

async function analyzeFile(videoPath: string, exercise: Exercise): Promise<Analysis> {
  const estimator = await createPoseEstimator({ modelDirectory: process.env.MODEL_DIRECTORY || undefined });
  const onProgress = (fraction: number): void => printProgress(`Analyzing… ${Math.floor(100 * fraction)}%`);
  try {
    const { analysis } = await analyzeVideo({ videoPath, exercise, onProgress }, estimator);
    return analysis;
  } catch (error) {
    // Checked only after a failure, because the check would delay every start.
    if (error instanceof FfmpegError) await assertFfmpegInstalled();
    throw error;
  } finally {
    printProgress('');
    await estimator.close();
  }
}

function getErrorCode(error: Error): string {
  if (error instanceof AnalysisError || error instanceof ArgumentError) return error.code;
  return error instanceof CommanderError ? 'invalid_arguments' : 'internal_error';
}
