/** Spread by the id's random end, since its start is the time. */
export function mediaFolder(id: string): string {
  return `media/${id.slice(-2)}/${id}`;
}

export function mediaKey(id: string, name: string): string {
  return `${mediaFolder(id)}/${name}`;
}
