import { open, readFile } from 'node:fs/promises';
import { LIST_FILE_LIMITS } from '@vitrine/domain/checklists/files';
import type { LoadedSet } from '#features/checklists/public.ts';
import { invalid, tooLarge } from '#platform/http/errors.ts';
import { decode } from '../files/encodings.ts';
import { readSource } from '../files/source.ts';
import { FoundSets } from './found_sets.ts';
import { readJsonSets } from './json_sets.ts';
import { headingFromName, readSheetSets } from './sheet_sets.ts';

export interface ListFile {
  uploadPath: string;
  fileName: string;
}

async function isJson(path: string): Promise<boolean> {
  await using file = await open(path);
  if ((await file.stat()).size > LIST_FILE_LIMITS.bytes)
    throw tooLarge(
      `The file is larger than ${LIST_FILE_LIMITS.bytes / 2 ** 20} MB. Use a file for each set.`,
    );
  return /^\s*(?:\[\s*[{\]]|\{\s*")/.test(decode((await file.read()).buffer));
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw invalid('damaged_sheet', 'This JSON file is damaged or was cut short. Download it again.');
  }
}

export async function readChecklistFile({ uploadPath, fileName }: ListFile): Promise<LoadedSet[]> {
  const found = new FoundSets();
  if (await isJson(uploadPath))
    readJsonSets(parseJson(decode(await readFile(uploadPath))), headingFromName('', fileName), found);
  else
    readSheetSets(
      (await readSource(uploadPath, { maxRows: LIST_FILE_LIMITS.entries })).sheets,
      fileName,
      found,
    );
  const sets = found.list();
  if (sets.length === 0)
    throw invalid(
      'no_checklist',
      'No checklist was found in this file. It needs a number or a name for each piece.',
    );
  return sets;
}
