import type { Control } from 'react-hook-form';
import type { PlaceDraft } from '../../domain/place';
import type { PlaceFormValues } from '../../domain/placeForm';

export type PlaceFormControl = Control<PlaceFormValues, unknown, PlaceDraft>;
