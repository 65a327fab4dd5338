/** A phone's camera takes photos at its full size already. */
export async function raiseCameraDetail(_viewfinder: unknown, _longEdge: number): Promise<void> {}
