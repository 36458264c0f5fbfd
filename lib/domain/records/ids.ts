import { v5 as uuidv5 } from 'uuid';

/** The same on every device, so that two offline setups describe one stage and not two. */
export function stageId(seriesId: string, stageNumber: number): string {
  return uuidv5(String(stageNumber), seriesId);
}
