export const MAX_PERSON_NAME_LENGTH = 40;

export interface Person {
  id: string;
  name: string;
  createdAt: string;
}
