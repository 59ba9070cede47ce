import { runAnalyzeCommand } from './command';

process.exitCode = await runAnalyzeCommand(process.argv.slice(2));
