import { z } from 'zod';

import type { KeyValueStorage } from '../services/types';

const LAYOUT_REQUEST_KEY = 'layoutRequest';

const layoutRequestSchema = z.object({ isRtl: z.boolean(), shouldOpenSettings: z.boolean() });

/** Records a reload that was made to change the layout direction, so that it is not repeated. */
export type LayoutRequest = z.infer<typeof layoutRequestSchema>;

export async function readLayoutRequest(storage: KeyValueStorage): Promise<LayoutRequest | null> {
  const text = await storage.getItem(LAYOUT_REQUEST_KEY);
  return text === null ? null : layoutRequestSchema.parse(JSON.parse(text));
}

export function writeLayoutRequest(
  storage: KeyValueStorage,
  request: LayoutRequest,
): Promise<void> {
  return storage.setItem(LAYOUT_REQUEST_KEY, JSON.stringify(request));
}

export function removeLayoutRequest(storage: KeyValueStorage): Promise<void> {
  return storage.removeItem(LAYOUT_REQUEST_KEY);
}
