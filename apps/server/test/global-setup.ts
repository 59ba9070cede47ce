import { execa } from 'execa';
import { randomBytes } from 'node:crypto';
import type { TestProject } from 'vitest/node';
import { createDatabase } from '../src/database/database';
import { migrateDatabase } from '../src/database/migrate';
import { createLogger } from '../src/logger';
import { parseSettings } from '../src/settings';
import { getLocalDatabaseUrl } from './local-database';
import { dropDatabase, runAdminStatement } from './test-database';
import { TEST_ENVIRONMENT } from './test-environment';

async function createTemplateDatabase(name: string) {
  await runAdminStatement(`create database ${name} encoding 'UTF8' template template0`);
  const settings = parseSettings({ ...TEST_ENVIRONMENT, DATABASE_URL: getLocalDatabaseUrl(name) });
  const database = createDatabase(settings, createLogger('silent'));
  await migrateDatabase(database).finally(() => database.$client.end());
}

/** Four seconds of a small test pattern, tagged with a location as a phone would tag it. */
async function encodeTestVideo() {
  const args = [
    ['-v', 'error', '-f', 'lavfi', '-i', 'testsrc=size=128x96:rate=10:duration=4'],
    ['-c:v', 'libx264', '-pix_fmt', 'yuv420p', '-g', '10', '-metadata', 'location=+48.8584+002.2945/'],
    ['-movflags', 'frag_keyframe+empty_moov', '-f', 'mp4', 'pipe:1'],
  ];
  const { stdout } = await execa('ffmpeg', args.flat(), { encoding: 'base64' });
  return stdout;
}

export default async function setUp(project: TestProject) {
  const templateName = `formcoach_test_${randomBytes(4).toString('hex')}`;
  const [videoBase64] = await Promise.all([encodeTestVideo(), createTemplateDatabase(templateName)]);
  project.provide('videoBase64', videoBase64);
  project.provide('templateDatabaseName', templateName);
  return () => dropDatabase(templateName);
}
