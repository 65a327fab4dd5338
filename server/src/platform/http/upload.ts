import { createWriteStream } from 'node:fs';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { unescape } from 'node:querystring';
import { pipeline } from 'node:stream/promises';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../context.ts';
import { scratchDir } from '../startup/data_dir.ts';
import { ApiError, invalidField, tooLarge } from './errors.ts';
import { newId } from '../ids.ts';

/** React Native percent-encodes the whole name. A name with any other character came as it was. */
const plainName = (name: string): string => (/^[\w.!~*'()%-]+$/.test(name) ? unescape(name) : name);

export interface Upload {
  path: string;
  /** The name that the sender gave it: text to show, never a path. */
  name: string;
  bytes: number;
}

const MULTIPART_OVERHEAD = 64 * 1024;

export function scratchPath(ctx: Context): string {
  return path.join(scratchDir(ctx.config.DATA_DIR), newId());
}

export function overLimit(maxBytes: number): ApiError {
  return tooLarge(`The file is larger than ${Math.round(maxBytes / 1024 / 1024)} MB.`);
}

/** Streams the field `file` to disk, so that memory does not grow with its size. */
export async function receiveUpload(
  ctx: Context,
  request: FastifyRequest,
  maxBytes: number,
): Promise<Upload> {
  if (Number(request.headers['content-length']) > maxBytes + MULTIPART_OVERHEAD) throw overLimit(maxBytes);
  const target = scratchPath(ctx);
  try {
    const part = request.isMultipart()
      ? await request.file({ limits: { fileSize: maxBytes, files: 1, fields: 10 } })
      : undefined;
    if (part?.fieldname !== 'file')
      throw invalidField('file', 'Send the file as multipart form data, in the field "file".');
    const written = createWriteStream(target);
    await pipeline(part.file, written);
    if (part.file.truncated) throw overLimit(maxBytes);
    return {
      path: target,
      name: plainName(part.filename).toWellFormed().replaceAll('\0', '').slice(0, 200),
      bytes: written.bytesWritten,
    };
  } catch (error) {
    await rm(target, { force: true });
    const diskFailed = (error as NodeJS.ErrnoException).syscall !== undefined;
    throw error instanceof ApiError || diskFailed
      ? error
      : invalidField('file', 'The upload was cut short. Try again.');
  }
}
