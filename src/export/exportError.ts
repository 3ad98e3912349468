export type ExportStage = 'read' | 'writePdf' | 'writeText' | 'share';

/** Names the stage that failed, because only a failed write means that storage may be full. */
export class ExportError extends Error {
  readonly stage: ExportStage;

  constructor(stage: ExportStage, cause: unknown) {
    super(`Export failed at stage "${stage}": ${String(cause)}`);
    this.stage = stage;
  }
}

export async function runStage<Result>(
  stage: ExportStage,
  run: () => Promise<Result>,
): Promise<Result> {
  try {
    return await run();
  } catch (error) {
    throw new ExportError(stage, error);
  }
}
