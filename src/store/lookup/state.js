import { create } from 'zustand';
import { effectsSince } from '../queue/effects';
import { actionsBy } from '../queue/order';
import { useQueue } from '../queue/state';
import { currentUser } from '../session';
import { createCatalogue } from './catalogue';

export const emptyIndex = () => ({
  catalogue: createCatalogue(),
  /** When the phone last had everything, or 0 if it never has. */
  asOf: 0,
  /** Counts the changes to `catalogue`, which is changed in place. */
  revision: 0,
});

export const useLookupIndex = create(emptyIndex);

let laidOver = [];

/** The catalogue with the queue as it is at this moment. */
export function phoneCatalogue() {
  const index = useLookupIndex.getState();
  const { actions, accepted } = useQueue.getState();
  const sources = [index, actions, accepted];
  if (sources.some((source, at) => source !== laidOver[at])) {
    laidOver = sources;
    const own = {
      actions: actionsBy(actions, currentUser()),
      accepted: actionsBy(accepted, currentUser()),
    };
    for (const type of ['receipt', 'tracking']) {
      index.catalogue.overlay(type, effectsSince(index.asOf, type, own));
    }
  }
  return index.catalogue;
}
