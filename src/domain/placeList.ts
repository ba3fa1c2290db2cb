export const MAX_LIST_NAME_LENGTH = 40;

export interface PlaceList {
  id: string;
  name: string;
  /** In the user's order. */
  placeIds: string[];
  createdAt: string;
}
