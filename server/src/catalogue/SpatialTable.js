import { LAYERS, ListingTable } from '@local-experiences/domain';
import { PointLayer } from './PointLayer.js';

/** A ListingTable with a spatial index for each layer. `settle` must be called before the first question. */
export class SpatialTable extends ListingTable {
  layers = null;

  put(listing) {
    if (!this.layers) return super.put(listing);
    const known = this.slotsById.get(listing.id);
    const { lat, lng } = known === undefined ? {} : this.pointAt(known);
    const staysPut = lat === listing.lat && lng === listing.lng;
    const others = Object.values(this.layers).filter(
      (layer) => !(staysPut && layer.includes(known)),
    );
    const slot = super.put(listing);
    for (const layer of others) if (layer.includes(slot)) layer.place(slot);
    return slot;
  }

  /**
   * To be called after a round of changes. The first call builds every tree at once. A later one
   * may rebuild one, and then returns a promise that the next round must wait for.
   */
  settle() {
    this.text.settle();
    if (this.layers)
      return Object.values(this.layers)
        .find((layer) => layer.isOutgrown)
        ?.rebuild();
    const layers = Object.entries(LAYERS).map(([name, includes]) => [
      name,
      new PointLayer(this, (slot) => includes(this, slot)),
    ]);
    this.layers = Object.fromEntries(layers);
    for (const layer of Object.values(this.layers)) layer.build();
  }

  layer(name) {
    return this.layers[name];
  }
}
