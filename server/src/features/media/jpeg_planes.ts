// A decoder holds the whole of a progressive JPEG at once. Its three planes, as files of their own, each need a third.
// Only the scans of block averages mix the planes, and their bits can be dealt out as they are (ITU T.81, annex G).

const MARKER = { frame: 0xc2, codes: 0xc4, end: 0xd9, scan: 0xda, quantisers: 0xdb, restarts: 0xdd };

interface Segment {
  marker: number;
  body: Buffer;
  /** What follows a scan's heading, in Latin-1. */
  coded: string;
}

function* segmentsOf(file: Buffer): Generator<Segment> {
  const text = file.toString('latin1');
  const nextMarker = /\xff[^\0\xd0-\xd8\xff]/g;
  for (let at = nextMarker.exec(text)?.index ?? -1; file.readUInt8(at + 1) !== MARKER.end;) {
    const end = (nextMarker.lastIndex = at + 2 + file.readUInt16BE(at + 2));
    const next = nextMarker.exec(text)?.index ?? file.length;
    yield { marker: file.readUInt8(at + 1), body: file.subarray(at + 4, end), coded: text.slice(end, next) };
    at = next;
  }
}

function written(marker: number, body: Iterable<number>, coded = ''): Buffer {
  const head = Buffer.from([0xff, marker, 0, 0, ...body]);
  head.writeUInt16BE(head.length - 2, 2);
  return Buffer.concat([head, Buffer.from(coded, 'latin1')]);
}

/** For each Huffman code, written after a leading 1, how many bits follow it. */
type Codes = Map<number, number>;

function readCodes(body: Buffer, tables: Map<number, Codes>): void {
  for (let start = 0, at = 17; start < body.length; start = at, at += 17) {
    const codes: Codes = new Map();
    for (let length = 1, code = 2; length <= 16; length++, code *= 2)
      for (let left = body.readUInt8(start + length); left > 0; left--)
        codes.set(code++, body.readUInt8(at++));
    tables.set(body.readUInt8(start), codes);
  }
}

/** A plane with no codes is being refined, and has one bit for each block. */
function dealOut(coded: string, blocks: number, codesOfPlanes: (Codes | undefined)[]): string[] {
  const source = Buffer.from(coded.replaceAll('\xff\0', '\xff'), 'latin1');
  const planes = codesOfPlanes.map((codes) => ({ codes, bytes: Buffer.alloc(source.length, 0xff), bits: 0 }));
  let read = 0;
  function copyBit(plane: (typeof planes)[number]): number {
    const bit = (source.readUInt8(read >> 3) >> (7 - (read++ & 7))) & 1;
    if (!bit) (plane.bytes[plane.bits >> 3] as number) ^= 0x80 >> (plane.bits & 7);
    plane.bits++;
    return bit;
  }
  for (let block = 0; block < blocks; block++) {
    for (const plane of planes) {
      let code = 1;
      while (plane.codes && !plane.codes.has(code)) code = code * 2 + copyBit(plane);
      for (let left = plane.codes?.get(code) ?? 1; left > 0; left--) copyBit(plane);
    }
  }
  return planes.map(({ bytes, bits }) =>
    bytes.toString('latin1', 0, Math.ceil(bits / 8)).replaceAll('\xff', '\xff\0'),
  );
}

/** For a progressive JPEG of three planes of one size. It throws for one that is cut short. */
export function splitPlanes(file: Buffer): Buffer[] {
  const parts = [0, 1, 2].map((): Buffer[] => [file.subarray(0, 2)]);
  const tables = new Map<number, Codes>();
  let [ids, blocks, interval]: [number[], number, number] = [[], 0, 0];
  for (const { marker, body, coded } of segmentsOf(file)) {
    if ([MARKER.codes, MARKER.quantisers, MARKER.restarts].includes(marker))
      for (const part of parts) part.push(written(marker, body));
    if (marker === MARKER.codes) readCodes(body, tables);
    if (marker === MARKER.restarts) interval = body.readUInt16BE();
    if (marker === MARKER.frame) {
      blocks = Math.ceil(body.readUInt16BE(1) / 8) * Math.ceil(body.readUInt16BE(3) / 8);
      ids = parts.map((_, at) => body.readUInt8(6 + 3 * at));
      for (const [at, part] of parts.entries())
        part.push(written(marker, [...body.subarray(0, 5), 1, ...body.subarray(6 + 3 * at, 9 + 3 * at)]));
    }
    if (marker !== MARKER.scan) continue;
    const members = Array.from({ length: body.readUInt8() }, (_, at) =>
      body.subarray(1 + 2 * at, 3 + 2 * at),
    );
    const isRefining = body.readUInt8(body.length - 1) >> 4 > 0;
    const codes = members.map((member) => (isRefining ? undefined : tables.get(member.readUInt8(1) >> 4)));
    const stretches = coded.split(/(\xff[\xd0-\xd7])/).map((stretch, at) => {
      if (members.length === 1 || at % 2) return members.map(() => stretch);
      return dealOut(stretch, Math.min(interval || blocks, blocks - (at / 2) * interval), codes);
    });
    for (const [at, member] of members.entries()) {
      const own = stretches.map((stretch) => stretch[at]).join('');
      parts[ids.indexOf(member.readUInt8())]?.push(
        written(marker, [1, ...member, ...body.subarray(-3)], own),
      );
    }
  }
  return parts.map((part) => Buffer.concat([...part, Buffer.of(0xff, MARKER.end)]));
}
