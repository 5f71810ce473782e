import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';
import { scenarioSchema, type Scenario } from './scenarioSchema';

const captureSchema = z.object({ nodeTreeJson: z.string() });

export type ReplayInput = { scenarios: Scenario[] } | { snapshotJson: string };

/** The path itself, or the JSON files below it if it is a directory. */
export function listReplayFiles(path: string): string[] {
  if (!statSync(path).isDirectory()) return [path];
  const names = readdirSync(path, { recursive: true, encoding: 'utf8' });
  const filePaths = names.filter(name => name.endsWith('.json')).map(name => join(path, name));
  if (filePaths.length === 0) throw new Error('The directory contains no .json file');
  return filePaths.sort();
}

/** Reads a scenario file, a capture file or a bare snapshot. */
export function readReplayFile(filePath: string): ReplayInput {
  // TextDecoder drops a byte order mark.
  const json = new TextDecoder().decode(readFileSync(filePath));
  const content: unknown = JSON.parse(json);
  if (!Array.isArray(content)) {
    return { snapshotJson: captureSchema.safeParse(content).data?.nodeTreeJson ?? json };
  }
  const result = z.array(scenarioSchema).safeParse(content);
  if (!result.success) throw new Error(`Invalid scenario\n${z.prettifyError(result.error)}`);
  return { scenarios: result.data };
}
