import { appendToGroup } from '../../src/domain/collections';
import { getDistanceMeters, type Coordinates } from '../../src/domain/geo';
import { getCell, getCellRanges } from '../../src/storage/gazetteer/grid';

/** An in-memory spatial index on the grid that the database uses. */
export class GridIndex<Item extends Coordinates> {
  private readonly itemsByCell = new Map<number, Item[]>();

  add(item: Item): void {
    appendToGroup(this.itemsByCell, getCell(item), item);
  }

  /** Returns the items within `radiusMeters` of `center`, nearest first. */
  findWithin(center: Coordinates, radiusMeters: number): Item[] {
    const items: Item[] = [];
    for (const [firstCell, lastCell] of getCellRanges(center, radiusMeters)) {
      for (let cell = firstCell; cell <= lastCell; cell++) {
        items.push(...(this.itemsByCell.get(cell) ?? []));
      }
    }
    return items
      .map(item => ({ item, distance: getDistanceMeters(center, item) }))
      .filter(({ distance }) => distance <= radiusMeters)
      .sort((first, second) => first.distance - second.distance)
      .map(({ item }) => item);
  }
}
