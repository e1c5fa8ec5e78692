import { editsAfter, type Edit, type Edits } from '../outbox/edit';
import type { ActiveMe } from '../session/session-state';
import type { OverlayContext, Resource } from './resource';

/** An answer of the server. It holds this device's edits up to `receipt`, and none of the later ones. */
export interface Snapshot<Data> {
  data: Data;
  receipt: number;
}

type Overlay<Key, Data> = (data: Data, edit: unknown, context: OverlayContext<Key>) => Data;

/** The last result for each snapshot: screens share it, and a new edit costs one overlay instead of all. */
const lastViews = new WeakMap<object, { applied: Edits; data: unknown }>();

export function concerns<Key, Data>(resource: Resource<Key, Data>, edit: Edit): boolean {
  return resource.overlays?.[edit.endpoint] !== undefined;
}

/** What the person sees: the snapshot with the edits that it does not hold yet. */
export function viewOf<Key, Data>(
  resource: Resource<Key, Data>,
  input: Key,
  snapshot: Snapshot<Data>,
  edits: Edits,
  me: ActiveMe,
): Data {
  const due = editsAfter(edits, snapshot.receipt).filter((edit) => concerns(resource, edit));
  const last = lastViews.get(snapshot);
  const canContinue = last?.applied.every((edit, index) => edit.input === due[index]?.input);
  const start = last && canContinue ? last : { applied: [], data: snapshot.data };
  const data = due.slice(start.applied.length).reduce((shown, edit) => {
    const overlay = resource.overlays?.[edit.endpoint] as Overlay<Key, Data>;
    return overlay(shown, edit.input, { input, me, madeAt: edit.madeAt });
  }, start.data as Data);
  lastViews.set(snapshot, { applied: due, data });
  return data;
}
