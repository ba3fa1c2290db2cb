import { fireEvent, screen } from '@testing-library/react-native';
import type { Coordinates } from '../src/domain/geo';
import { getAllPlaces } from '../src/store/selectors';
import { createViewport } from './createViewport';
import { pressButton, type User } from './renderApp';
import { loadStoredData, type TestDiary } from './testDiary';

/** Opens Add place from the Map and pastes `text` into its search field. */
export async function searchInAddPlace(user: User, text: string) {
  await pressButton(user, 'Add place');
  await user.paste(screen.getByLabelText('Name, area or maps link'), text);
}

/** Drags the visible map until `center` is under its pin. */
export function dragMap(center: Coordinates, zoom = 16) {
  fireEvent(
    screen.getByTestId('map'),
    'viewportChange',
    createViewport({ center, zoom }),
    true,
  );
}

export async function loadStoredPlaces(diary: TestDiary) {
  return getAllPlaces(await loadStoredData(diary));
}
