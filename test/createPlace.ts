import { createPlaceDraft, type Place } from '../src/domain/place';

/** An in-memory Want restaurant without a pin or visits, whose id is its `name`. */
export function createPlace(name: string, fields: Partial<Place> = {}): Place {
  return {
    ...createPlaceDraft({ name }),
    id: name,
    avatar: null,
    createdAt: '2026-01-01T12:00:00.000Z',
    updatedAt: '2026-01-01T12:00:00.000Z',
    visitCount: 0,
    lastVisitDate: null,
    personIds: [],
    cover: null,
    ...fields,
  };
}
